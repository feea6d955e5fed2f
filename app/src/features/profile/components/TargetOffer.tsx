import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { useProfile } from '../useProfile';
import { useResetTargets } from '../useResetTargets';
import { useSuggestedTargets } from '../useSuggestedTargets';

/** Offers recomputed targets after a weight change. */
export function TargetOffer() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const { profile } = useRuntime();
  const { kcalTarget } = useProfile();
  const { targets, weightKg } = useSuggestedTargets();
  const declineOffer = useAction(() => profile.keepTargets(weightKg));
  const acceptOffer = useResetTargets(weightKg);

  return (
    <Card gap={space.sm}>
      <View style={layout.row}>
        <Icon icon={Target} color="green" />
        <Text role="heading" weight="semibold" style={layout.shrink}>
          {t('targetOffer.title')}
        </Text>
      </View>
      <Text variant="secondary" color="secondary">
        {t('targetOffer.message', {
          weight: format.weight(weightKg),
          suggested: format.kcal(targets.kcal),
          current: format.kcal(kcalTarget),
        })}
      </Text>
      <MacroLine nutrients={targets} />
      <View style={layout.wrap}>
        <Button
          label={t('targetOffer.accept')}
          variant="tint"
          size="small"
          busy={acceptOffer.busy}
          onPress={acceptOffer.run}
        />
        <Button
          label={t('targetOffer.decline')}
          variant="text"
          size="small"
          onPress={declineOffer.run}
        />
      </View>
    </Card>
  );
}
