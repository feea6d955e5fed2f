import type { ScanReply } from '@mesura/core/contract/scan';
import type { Placement } from '@mesura/core/diary/entry';
import { getSuggestions } from '@mesura/core/review/corrections';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useConfirmDiscard } from '@/hooks/useLeaveGuard';
import type { MealRequest } from '../recognizer';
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

interface MealReviewProps {
  request: MealRequest;
  reply: ScanReply;
  initialPlacement: Placement;
  onRestart: () => void;
}

export function MealReview({ request, reply, initialPlacement, onRestart }: MealReviewProps) {
  const editor = useMealReview(request, reply, initialPlacement);
  const { review, summary, applyEdit, placement } = editor;
  const corrections = useCorrections(review.items);
  const confirmDiscard = useConfirmDiscard('meal');
  const layoutRef = useRef<ReviewLayoutHandle>(null);
  const fixChangesRef = useRef<View>(null);
  const itemViews = useRef(new Map<string, View | null>());

  useEffect(() => {
    if (fixChangesRef.current) layoutRef.current?.scrollToView(fixChangesRef.current);
  }, [review.lastFix]);

  async function restart() {
    if (await confirmDiscard()) onRestart();
  }

  function scrollToItem(id: string) {
    const view = itemViews.current.get(id);
    if (view) layoutRef.current?.scrollToView(view);
  }

  return (
    <ReviewLayout
      ref={layoutRef}
      source={request}
      summary={summary}
      onRestart={restart}
      footer={<ReviewFooter editor={editor} request={request} />}
    >
      <MealHeading editor={editor} onShowItem={scrollToItem} />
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
