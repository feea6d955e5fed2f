import { MIN_SAMPLE_COUNTS, sampleKinds } from '@mesura/core/progress/expenditure';
import { suggestTarget } from '@mesura/core/progress/suggestion';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LoadStatus } from '@/components/LoadStatus';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { toPerson } from '@/features/profile/personalDetails';
import { useCurrentWeightKg, useProfile } from '@/features/profile/useProfile';
import { useIsPro, usePaywall } from '@/features/subscription/hooks';
import { useEnergyRecords } from '@/features/weight/hooks';
import { useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { MeterRow } from './MeterRow';
import { SuggestionDetails } from './SuggestionDetails';

function LockedSuggestion() {
  const { t } = useTranslation('progress');
  const openPaywall = usePaywall();
  return (
    <>
      <Text variant="secondary" color="secondary">
        {t('suggestion.locked')}
      </Text>
      <Button
        label={t('suggestion.unlock')}
        icon={LockKeyhole}
        variant="tint"
        size="medium"
        onPress={() => openPaywall('suggestedTarget')}
      />
    </>
  );
}

function UnlockedSuggestion() {
  const { t } = useTranslation('progress');
  const profile = useProfile();
  const { ageYears } = toPerson(profile, useToday());
  const weightKg = useCurrentWeightKg();
  const recordsQuery = useEnergyRecords();
  if (!recordsQuery.data) return <LoadStatus query={recordsQuery} />;

  const suggestion = suggestTarget({ ...profile, ageYears, weightKg }, recordsQuery.data);
  if (suggestion.isReady) {
    return <SuggestionDetails suggestion={suggestion} latestKg={weightKg} />;
  }
  return (
    <>
      <Text variant="secondary" color="secondary">
        {t('suggestion.collecting')}
      </Text>
      {sampleKinds.map((kind) => (
        <MeterRow
          key={kind}
          label={t(`suggestion.samples.${kind}`)}
          value={Math.min(suggestion.sampleCounts[kind], MIN_SAMPLE_COUNTS[kind])}
          max={MIN_SAMPLE_COUNTS[kind]}
        />
      ))}
    </>
  );
}

export const SuggestionCard = memo(function SuggestionCard() {
  const { t } = useTranslation(['progress', 'common']);
  const isPro = useIsPro();
  return (
    <Card gap={space.md}>
      <View style={layout.row}>
        <Icon icon={Sparkles} size={18} color="green" />
        <Text role="heading" weight="semibold" style={layout.shrink}>
          {t('suggestion.title')}
        </Text>
        <Tag label={t('common:pro')} tone="carbs" />
      </View>
      {isPro ? <UnlockedSuggestion /> : <LockedSuggestion />}
    </Card>
  );
});
