import { getUsualTareG } from '@mesura/core/review/corrections';
import { listPinnedFoods } from '@mesura/core/review/pinnedFoods';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Banner } from '@/components/Banner';
import type { ButtonProps } from '@/components/Button';
import { useIsLargeText, useIsShortWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { MealControls } from './controls/MealControls';
import { MealSheet, type MealSheetName } from './controls/MealSheet';
import { FixChangesCard } from './FixChangesCard';
import { PinnedFoodSheet } from './food/PinnedFoodSheet';
import { FoodList } from './list/FoodList';
import { FOOD_ROW_HEIGHT, VISIBLE_ROW_COUNT } from './list/FoodRow';
import { MealHeading } from './MealHeading';
import { MealHero } from './photo/MealHero';
import { useHeroHeight } from './photo/useHeroHeight';
import type { ReviewEditor } from './reviewEditor';
import { ReviewFooter } from './ReviewFooter';
import { ReviewLayout } from './ReviewLayout';
import { TotalsCard } from './TotalsCard';
import { useCorrections } from './useCorrections';

/** The heading, totals, controls and footer, with room for one wrapped line. */
const FIXED_CONTENT_HEIGHT = 300;

interface MealEditorProps {
  editor: ReviewEditor;
  photoUris?: string[];
  description?: string;
  headerAction?: ReactNode;
  /** Shown above the totals. */
  banner?: ReactNode;
  /** The button beside Save. */
  secondaryAction: ButtonProps;
  onAddPhoto?: () => void;
  onClose: () => void;
  /** Shown at the end of the page. */
  children?: ReactNode;
}

/** The page that edits a whole meal, whether just scanned or saved earlier. */
export function MealEditor({
  editor,
  photoUris = [],
  description,
  headerAction,
  banner,
  secondaryAction,
  onAddPhoto,
  onClose,
  children,
}: MealEditorProps) {
  const { review, summary, applyEdit } = editor;
  const { distribution } = summary;
  const { t } = useTranslation('review');
  const format = useFormat();
  const corrections = useCorrections(review.items);
  // The photo shrinks by one more row's height, so that a fifth food is visible.
  const rowCount = VISIBLE_ROW_COUNT + (review.items.length > VISIBLE_ROW_COUNT ? 1 : 0);
  const sheetHeight = FIXED_CONTENT_HEIGHT + rowCount * FOOD_ROW_HEIGHT;
  const heroHeight = useHeroHeight(sheetHeight, photoUris.length > 0);
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const areControlsPinned = !isShortWindow && !isLargeText;
  const scrollRef = useRef<ScrollView>(null);
  const [openSheet, setOpenSheet] = useState<MealSheetName>();
  const [selectedId, setSelectedId] = useState<string>();

  const usualTareG = corrections && getUsualTareG(corrections);
  const pinnedFoods = listPinnedFoods(review, photoUris.length);
  const controls = <MealControls editor={editor} onOpen={setOpenSheet} />;

  useEffect(() => {
    if (review.lastFix) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [review.lastFix]);

  return (
    <>
      <ReviewLayout
        scrollRef={scrollRef}
        hero={
          <MealHero
            photoUris={photoUris}
            visibleHeight={heroHeight}
            review={review}
            description={description}
            onSelectFood={setSelectedId}
          />
        }
        heroHeight={heroHeight}
        title={summary.name}
        headerAction={headerAction}
        toolbar={areControlsPinned && controls}
        footer={
          <ReviewFooter
            editor={editor}
            usualTareG={usualTareG}
            secondaryAction={secondaryAction}
            onOpenSheet={setOpenSheet}
          />
        }
        onClose={onClose}
      >
        <MealHeading
          editor={editor}
          onOpenDetails={() => setOpenSheet('details')}
          onSelectFood={setSelectedId}
        />
        {banner}
        {review.lastFix && <FixChangesCard changes={review.lastFix.changes} onEdit={applyEdit} />}
        {distribution?.ok === false && (
          <Banner
            message={t('weight.conflict', { amount: format.foodWeight(distribution.fixedG) })}
          />
        )}
        <TotalsCard editor={editor} />
        <FoodList
          editor={editor}
          pinnedFoods={pinnedFoods}
          onSelectFood={setSelectedId}
          onSelectOil={() => setOpenSheet('oil')}
        />
        {!areControlsPinned && controls}
        {children}
      </ReviewLayout>

      <PinnedFoodSheet
        foodId={selectedId}
        editor={editor}
        corrections={corrections}
        photoUris={photoUris}
        heroHeight={heroHeight}
        onClose={() => setSelectedId(undefined)}
      />
      {openSheet && (
        <MealSheet
          name={openSheet}
          editor={editor}
          usualTareG={usualTareG}
          onAddPhoto={onAddPhoto}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
