import { getSuggestions } from '@mesura/core/review/corrections';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { IncompleteBanner } from '../components/IncompleteBanner';
import type { ScanDraft } from '../drafts/draft';
import { useDraftActions } from '../drafts/hooks';
import { FixChangesCard } from './FixChangesCard';
import { ItemCard } from './ItemCard';
import { MealActions } from './MealActions';
import { MealHeading } from './MealHeading';
import { OilCard } from './OilCard';
import { RemainingCard } from './RemainingCard';
import { RemovedItemRow } from './RemovedItemRow';
import { ReviewFooter } from './ReviewFooter';
import { ReviewLayout, type ReviewLayoutHandle } from './ReviewLayout';
import { ShareCard } from './ShareCard';
import { TotalsCard } from './TotalsCard';
import { useCorrections } from './useCorrections';
import { useMealReview } from './useMealReview';

export function MealReview({ draft }: { draft: ScanDraft }) {
  const editor = useMealReview(draft);
  const { review, summary, applyEdit, placement } = editor;
  const corrections = useCorrections(review.items);
  const { retake } = useDraftActions(draft);
  const layoutRef = useRef<ReviewLayoutHandle>(null);
  const fixChangesRef = useRef<View>(null);
  const itemViews = useRef(new Map<string, View | null>());

  useEffect(() => {
    if (fixChangesRef.current) layoutRef.current?.scrollToView(fixChangesRef.current);
  }, [review.lastFix]);

  function scrollToItem(id: string) {
    const view = itemViews.current.get(id);
    if (view) layoutRef.current?.scrollToView(view);
  }

  return (
    <ReviewLayout
      ref={layoutRef}
      source={draft}
      summary={summary}
      onRestart={retake}
      footer={<ReviewFooter editor={editor} draft={draft} />}
    >
      <MealHeading editor={editor} onShowItem={scrollToItem} />
      <IncompleteBanner draft={draft} />
      {review.lastFix && (
        <View ref={fixChangesRef}>
          <FixChangesCard changes={review.lastFix.changes} onEdit={applyEdit} />
        </View>
      )}
      <TotalsCard summary={summary} />
      <RemainingCard date={placement.date} mealTotals={summary.totals} />
      {review.items
        .filter((item) => !item.isCookingOil)
        .map(({ id, name }) => {
          const item = summary.foodItems.find((foodItem) => foodItem.id === id);
          if (!item) return <RemovedItemRow key={id} id={id} name={name} onEdit={applyEdit} />;
          return (
            <View key={id} ref={(view) => void itemViews.current.set(id, view)}>
              <ItemCard
                item={item}
                suggestions={corrections && getSuggestions(item, corrections)}
                onEdit={applyEdit}
              />
            </View>
          );
        })}
      <OilCard summary={summary} onEdit={applyEdit} />
      <MealActions editor={editor} />
      <ShareCard editor={editor} />
    </ReviewLayout>
  );
}
