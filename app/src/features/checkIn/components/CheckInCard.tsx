import { suggestsNewTarget } from '@mesura/core/checkIn/buildReport';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PictureTile } from '@/components/Picture';
import { Tag } from '@/components/Tag';
import { useIsPro } from '@/features/subscription/hooks';
import { useCurrentCheckIn } from '../hooks';
import { useFormatMissing } from '../useFormatMissing';
import { useNeedsGoalChange } from '../useNeedsGoalChange';
import { useOpenCheckIn } from '../useOpenCheckIn';

/** A link to the current check-in. */
export function CheckInCard({ title, onDismiss }: { title?: string; onDismiss?: () => unknown }) {
  const { t } = useTranslation(['checkIn', 'common']);
  const isPro = useIsPro();
  const { data: checkIn } = useCurrentCheckIn();
  const needsGoalChange = useNeedsGoalChange(checkIn?.report);
  const formatMissing = useFormatMissing();
  const openCheckIn = useOpenCheckIn();

  function formatSubtitle() {
    if (!checkIn) return t('card.summary');
    const { report, decision } = checkIn;
    if (!report.suggestion.isReady && isPro) {
      return t('card.missing', { missing: formatMissing(report.suggestion.missingCounts) });
    }
    const hasNewTarget = !decision && !needsGoalChange && suggestsNewTarget(report);
    return t(hasNewTarget ? 'card.newTarget' : 'card.summary');
  }

  return (
    <ListGroup>
      <ListRow
        leading={<PictureTile name="fire" />}
        title={title ?? t('title')}
        subtitle={formatSubtitle()}
        badge={isPro ? undefined : <Tag label={t('common:pro')} tone="gold" />}
        action={
          onDismiss && (
            <IconButton icon={X} label={t('card.dismiss')} variant="plain" onPress={onDismiss} />
          )
        }
        onPress={openCheckIn}
      />
    </ListGroup>
  );
}
