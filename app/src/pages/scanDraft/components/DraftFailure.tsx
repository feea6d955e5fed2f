import { scanFailures } from '@mesura/core/recognition/limits';
import Clock from 'lucide-react-native/icons/clock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import type { ScanFailure } from '@/db/schema/scan';
import { ScanFailureView } from '@/features/scan/components/ScanFailureView';
import { isWaitingToResume, type ScanDraft } from '@/features/scan/drafts/draft';
import { useDraftActions } from '@/features/scan/drafts/hooks';
import { useFallbackActions } from '@/features/scan/useFallbackActions';
import { useDiscardWhenObsolete } from '../hooks/useDiscardWhenObsolete';

interface DraftFailureProps {
  draft: ScanDraft;
  failure: ScanFailure;
  onUpgrade: () => unknown;
}

export function DraftFailure({ draft, failure, onUpgrade }: DraftFailureProps) {
  const { t } = useTranslation('scan');
  const { kind, text, photoUris } = draft;
  const { retry, retake, discard, leave } = useDraftActions(draft);
  const laterAction = {
    label: t('actions.scanLater'),
    icon: Clock,
    onPress: leave,
  };
  const hasNoFood = failure.kind === 'rejected' && failure.code === scanFailures.noFood;
  const isFinal = hasNoFood || failure.kind === 'expiredPhoto';
  const markFallbackOpen = useDiscardWhenObsolete(draft.id, isFinal);
  const { manualAction, searchAction } = useFallbackActions(
    draft.placement,
    'push',
    markFallbackOpen,
  );

  return (
    <ScanFailureView
      flow={{ retry, retake, offerUpgrade: onUpgrade }}
      failure={failure}
      source={kind === 'photo' ? { kind, uri: photoUris[0] } : { kind, text }}
      headerAction={
        <IconButton icon={Trash2} label={t('actions.discard')} variant="glass" onPress={discard} />
      }
      manualAction={manualAction}
      otherActions={isWaitingToResume(draft) ? [searchAction, laterAction] : [searchAction]}
      messages={{
        unrecognized: t('failure.unrecognized'),
        hint: t(`failure.${hasNoFood ? 'noFood' : 'hint'}.${kind}`),
        offline: t('draft.savedForLater'),
      }}
    />
  );
}
