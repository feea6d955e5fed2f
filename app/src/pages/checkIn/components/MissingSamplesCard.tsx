import {
  MIN_SAMPLE_COUNTS,
  sampleKinds,
  type SampleCounts,
} from '@mesura/core/progress/expenditure';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useNavigator } from '@/navigation/useNavigator';
import { space } from '@/styles/tokens';

export function MissingSamplesCard({ missingCounts }: { missingCounts: SampleCounts }) {
  const { t } = useTranslation(['checkIn', 'progress']);
  const navigation = useNavigator();
  return (
    <Card gap={10}>
      <Text role="heading" weight="semibold">
        {t('missing.title')}
      </Text>
      {sampleKinds
        .filter((kind) => missingCounts[kind] > 0)
        .map((kind) => (
          <View key={kind} style={{ gap: space.xs }}>
            <Text variant="secondary" weight="medium">
              {t(`missing.${kind}`, { count: missingCounts[kind] })}
            </Text>
            <Bar progress={1 - missingCounts[kind] / MIN_SAMPLE_COUNTS[kind]} />
          </View>
        ))}
      <Text variant="caption" color="secondary">
        {t('missing.note')}
      </Text>
      <Button
        label={t('progress:addWeight')}
        variant="tint"
        size="small"
        onPress={() => navigation.navigate('AddWeight')}
      />
    </Card>
  );
}
