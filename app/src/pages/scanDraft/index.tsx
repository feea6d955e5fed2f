import { useEffect, useState } from 'react';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { useDraft, usePauseRetriesWhileEditing } from '@/features/scan/drafts/hooks';
import { MealReview } from '@/features/scan/review/MealReview';
import { ScanProgress } from '@/features/scan/review/ScanProgress';
import type { PageProps } from '@/navigation/params';
import { DraftFailure } from './components/DraftFailure';
import { useUpgradeOffer } from './hooks/useUpgradeOffer';

/** An unsaved scan. Leaving the page neither stops nor discards it. */
export function ScanDraftPage({ navigation, route }: PageProps<'ScanDraft'>) {
  const storedDraft = useDraft(route.params.id);
  // A saved or discarded draft stays on screen during the closing transition.
  const [draft, setDraft] = useState(storedDraft);
  if (storedDraft && storedDraft !== draft) setDraft(storedDraft);
  const isRemoved = !storedDraft;
  const offerUpgrade = useUpgradeOffer(route.params.id);
  const [selectedId, setSelectedId] = useState<string>();
  // The progress view outlasts the scan while a food's sheet is open, so no typed text is lost.
  const isFoodOpen = draft?.review.items.some(
    ({ id, isRemoved }) => id === selectedId && !isRemoved,
  );
  const status = isFoodOpen ? 'scanning' : draft?.status;
  useDoubleTapGuard(status);
  usePauseRetriesWhileEditing(route.params.id);

  // Logging the meal by hand, on a page above this one, removes the draft.
  useEffect(
    () => (isRemoved ? navigation.addListener('focus', () => navigation.goBack()) : undefined),
    [isRemoved, navigation],
  );

  if (!draft) return null;
  if (status === 'ready') return <MealReview draft={draft} />;
  if (draft.failure && !isFoodOpen)
    return <DraftFailure draft={draft} failure={draft.failure} onUpgrade={offerUpgrade} />;
  return <ScanProgress draft={draft} selectedId={selectedId} onSelectFood={setSelectedId} />;
}
