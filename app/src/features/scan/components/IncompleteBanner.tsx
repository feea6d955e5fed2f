import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useIsPro } from '@/features/subscription/hooks';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { isRetryFree, isWaitingToResume, type ScanDraft } from '../drafts/draft';
import { useDraftActions } from '../drafts/hooks';

/** Says that foods may be missing from the draft. Renders nothing if it is complete. */
export function IncompleteBanner({ draft }: { draft: ScanDraft }) {
  const { t } = useTranslation(['scan', 'common']);
  const { retry } = useDraftActions(draft);
  const formatFailure = useFailureMessage();
  const isPro = useIsPro();
  if (!draft.isIncomplete) return null;
  const { failure } = draft;
  const isExpired = failure?.kind === 'expiredPhoto';

  function getMessage() {
    if (isExpired) return t('failure.expired.message');
    if (failure?.kind === 'limit' || failure?.kind === 'budgetSpent') return formatFailure(failure);
    if (isWaitingToResume(draft)) return t('incomplete.waiting');
    if (isPro || draft.addedPhotoCount > 0) return t('incomplete.retry');
    return t(isRetryFree(draft) ? 'incomplete.retryFree' : 'incomplete.retryCharged');
  }

  return (
    <Banner
      title={t(draft.addedPhotoCount > 0 ? 'incomplete.addedPhotoTitle' : 'incomplete.title')}
      message={getMessage()}
      action={isExpired ? undefined : { label: t('common:retry'), icon: RefreshCw, onPress: retry }}
    />
  );
}
