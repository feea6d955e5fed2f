import { scanFailures } from '@mesura/core/recognition/limits';
import Clock from 'lucide-react-native/icons/clock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import type { ScanFailure } from '@/db/schema/scan';
import { logError } from '@/errors/logError';
import { ScanFailureView } from '@/features/scan/components/ScanFailureView';
import { isWaitingToResume, type ScanDraft } from '@/features/scan/drafts/draft';
import { useDraftActions } from '@/features/scan/drafts/hooks';
import { useFallbackActions } from '@/features/scan/useFallbackActions';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

/** Discards the draft once its meal is logged another way or, if `isFinal`, once the page closes. */
function useDiscardWhenObsolete(id: string, isFinal: boolean) {
  const { events, scan } = useRuntime();
  const navigation = useNavigator();
  useEffect(() => {
    function discardIf(isObsolete: boolean) {
      if (isObsolete) scan.drafts.discard(id).catch((error) => logError('scan.discard', error));
    }
    const unsubscribers = [
      events.on(['diaryChanged'], ({ logged }) => discardIf(logged)),
      navigation.addListener('beforeRemove', () => discardIf(isFinal)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [events, id, isFinal, navigation, scan]);
}

interface DraftFailureProps {
  draft: ScanDraft;
  failure: ScanFailure;
  onUpgrade: () => unknown;
}

export function DraftFailure({ draft, failure, onUpgrade }: DraftFailureProps) {
  const { t } = useTranslation('scan');
  const navigation = useNavigator();
  const { kind, text, photoUris } = draft;
  const { retry, retake, discard } = useDraftActions(draft);
  const { manualAction, searchAction } = useFallbackActions(draft.placement, 'push');
  const laterAction = {
    label: t('actions.scanLater'),
    icon: Clock,
    onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
  };
  const hasNoFood = failure.kind === 'rejected' && failure.code === scanFailures.noFood;
  useDiscardWhenObsolete(draft.id, hasNoFood || failure.kind === 'expiredPhoto');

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
