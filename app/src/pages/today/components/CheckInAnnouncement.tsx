import { getLastFullWeek } from '@mesura/core/checkIn/buildReport';
import { useTranslation } from 'react-i18next';
import { useSetting } from '@/db/settings';
import { CheckInCard } from '@/features/checkIn/components/CheckInCard';
import { useCurrentCheckIn } from '@/features/checkIn/hooks';
import { useIsPro } from '@/features/subscription/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime, useToday } from '@/runtime/context';

/** Shown each week until it is opened or dismissed. Free users see it once it has a target. */
export function CheckInAnnouncement() {
  const { t } = useTranslation('checkIn');
  const { seenId } = useRuntime().checkIn;
  const isPro = useIsPro();
  const currentId = getLastFullWeek(useToday(), useFormat().region.firstWeekday).from;
  const isSeen = useSetting(seenId) === currentId;
  const report = useCurrentCheckIn({ enabled: !isSeen }).data?.report;
  if (isSeen || !report?.averages || !(isPro || report.suggestion.isReady)) return null;
  return <CheckInCard title={t('card.announcement')} onDismiss={() => seenId.set(currentId)} />;
}
