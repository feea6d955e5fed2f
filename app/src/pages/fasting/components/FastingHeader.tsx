import { MINUTE_MS } from '@mesura/core/days';
import { eatingHours } from '@mesura/core/fasting/plan';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Picture } from '@/components/Picture';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { useFastingStatus, useFastingStreak } from '@/features/fasting/hooks';
import { useFastText } from '@/features/fasting/useFastText';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function FastingHeader() {
  const { t } = useTranslation('fasting');
  const format = useFormat();
  const { formatSchedule } = useFastText();
  const { phase, plan } = useFastingStatus(MINUTE_MS);
  const { data: streakDays } = useFastingStreak();
  const isNarrowWindow = useIsNarrowWindow();

  function formatSubtitle() {
    if (phase.kind === 'eating' || phase.kind === 'fasting') {
      return t(phase.kind === 'eating' ? 'nextFastSummary' : 'goalSummary', {
        schedule: formatSchedule(plan),
        time: format.time(phase.until),
      });
    }
    if (plan.schedule === 'omad') return t('omadSummary');
    return t('planSummary', { fasting: plan.targetHours, eating: eatingHours(plan) });
  }

  const streakBadge = streakDays !== undefined && (
    <Card
      accessible
      role="status"
      aria-label={t('streak', { count: streakDays })}
      padding={space.sm}
      style={[layout.row, styles.badge]}
    >
      <Picture name="fire" size={18} />
      <Text variant="secondary" weight="semibold" style={layout.shrink}>
        {isNarrowWindow ? streakDays : t('streak', { count: streakDays })}
      </Text>
    </Card>
  );
  return <TabHeader title={t('title')} subtitle={formatSubtitle()} trailing={streakBadge} />;
}

const styles = StyleSheet.create({
  badge: { gap: 6, maxWidth: '55%', paddingHorizontal: space.md },
});
