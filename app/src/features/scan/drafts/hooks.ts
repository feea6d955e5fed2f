import { MAX_SCAN_PHOTOS } from '@mesura/core/recognition/limits';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { useIsCovered } from '@/components/Layer';
import { showToast } from '@/components/Toast';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import { useConfirmDiscard } from '@/hooks/useLeaveGuard';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { hasFoods, type ScanDraft } from './draft';

export const useDraft = (id: string | undefined) =>
  useScreenStore(useRuntime().scan.drafts.store, ({ drafts }) =>
    drafts.find((draft) => draft.id === id),
  );

/** Selects ids, so that the caller does not render again for each streamed food. */
export const useDraftIds = (isIncluded: (draft: ScanDraft) => boolean) =>
  useScreenStore(
    useRuntime().scan.drafts.store,
    useShallow(({ drafts }) => drafts.filter(isIncluded).map(({ id }) => id)),
  );

/** Returns a function that starts a draft's scan and replaces the current page with its progress. */
export function useSubmitDraft() {
  const { t } = useTranslation('scan');
  const { network, scan } = useRuntime();
  const navigation = useNavigator();

  return function submitDraft(id: string) {
    void scan.drafts.runScan(id);
    // The page can close while the photos are being stored.
    if (!navigation.isFocused()) return;
    if (network.isOnline()) return navigation.replace('ScanDraft', { id });
    showToast(t('draft.savedForLater'));
    navigation.popTo('Tabs', { screen: 'Today' });
  };
}

export function useDraftActions(draft: ScanDraft) {
  const { drafts } = useRuntime().scan;
  const navigation = useNavigator();
  const confirmDiscard = useConfirmDiscard('meal');
  const requireAiConsent = useRequireAiConsent();

  async function retry() {
    if (await requireAiConsent()) await drafts.runScan(draft.id);
  }

  const retake = useAction(async () => {
    if (hasFoods(draft) && !(await confirmDiscard())) return;
    await drafts.discard(draft.id);
    navigation.replace(draft.kind === 'photo' ? 'ScanPhoto' : 'DescribeMeal', {
      ...draft.placement,
      text: draft.text,
    });
  });

  const leave = () => navigation.popTo('Tabs', { screen: 'Today' });

  const discard = useAction(async () => {
    if (!(await confirmDiscard())) return;
    await drafts.discard(draft.id);
    leave();
  });

  return { retry, leave, retake: retake.run, discard: discard.run };
}

/** An automatic retry replaces the draft's view, which loses the input of a sheet or page above it. */
export function usePauseRetriesWhileEditing(id: string) {
  const { pauseRetries } = useRuntime().scan.drafts;
  const isCovered = useIsCovered();
  const isFocused = useIsFocused();
  const isEditing = isCovered || !isFocused;
  useEffect(() => (isEditing ? pauseRetries(id) : undefined), [id, isEditing, pauseRetries]);
}

/** `start` opens the camera for another photo of the draft's meal. */
export function useAddPhoto({ id, photoUris, status }: ScanDraft) {
  const { t } = useTranslation('scan');
  const navigation = useNavigator();
  return {
    isAvailable: status === 'ready' && photoUris.length > 0,
    start() {
      if (photoUris.length < MAX_SCAN_PHOTOS) navigation.navigate('AddScanPhoto', { id });
      else showToast(t('photos.limit', { max: MAX_SCAN_PHOTOS }));
    },
  };
}
