import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/profile/useProfile';
import { useResetTargets } from '@/features/profile/useResetTargets';
import { useSuggestedTargets } from '@/features/profile/useSuggestedTargets';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/styles/tokens';

export function ResetTargets() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const { targetsEdited } = useProfile();
  const { targets, weightKg } = useSuggestedTargets();
  const resetTargets = useResetTargets(weightKg);
  return (
    <Card padding={space.md} gap={space.sm}>
      {targetsEdited && (
        <Text variant="secondary" color="secondary" align="center">
          {t('goals.edited')}
        </Text>
      )}
      <Button
        label={t('goals.reset', { kcal: format.kcal(targets.kcal) })}
        icon={RotateCcw}
        variant="tint"
        size="small"
        busy={resetTargets.busy}
        onPress={resetTargets.run}
      />
    </Card>
  );
}
