import { listPinnedFoods } from '@mesura/core/review/pinnedFoods';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { ScanLine } from '@/features/camera/components/ScanLine';
import { KcalText } from '@/features/foods/components/KcalText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { layout } from '@/styles/layout';
import { radius } from '@/styles/tokens';
import { isEditable, type ScanDraft } from '../drafts/draft';
import { useDraftActions } from '../drafts/hooks';
import { PinnedFoodSheet } from './food/PinnedFoodSheet';
import { FoodListCard } from './list/FoodListCard';
import { FOOD_ROW_HEIGHT, FoodRow, VISIBLE_ROW_COUNT } from './list/FoodRow';
import { PendingFoodRow } from './list/PendingFoodRow';
import { MealHero } from './photo/MealHero';
import { useHeroHeight } from './photo/useHeroHeight';
import { ReviewLayout } from './ReviewLayout';
import { useCorrections } from './useCorrections';
import { useMealReview } from './useMealReview';

/** The heading and the footer. */
const FIXED_CONTENT_HEIGHT = 178;
const SHEET_HEIGHT = FIXED_CONTENT_HEIGHT + VISIBLE_ROW_COUNT * FOOD_ROW_HEIGHT;

interface ScanProgressProps {
  draft: ScanDraft;
  selectedId?: string;
  onSelectFood: (id: string | undefined) => void;
}

/** Shows each food as a row and a pin as soon as the scan reports it. */
export function ScanProgress({ draft, selectedId, onSelectFood }: ScanProgressProps) {
  const { kind, photoUris, review } = draft;
  const { t } = useTranslation(['review', 'scan', 'common']);
  const { leave, retake } = useDraftActions(draft);
  const heroHeight = useHeroHeight(SHEET_HEIGHT, photoUris.length > 0);
  const editor = useMealReview(draft);
  const corrections = useCorrections(review.items);
  const { foodItems, totals } = editor.summary;
  const selectFood = isEditable(draft) ? onSelectFood : undefined;
  const pinnedFoods = listPinnedFoods(review, photoUris.length);
  const hasFoods = foodItems.length > 0;
  const title = t(`scan:progress.title.${kind}`);
  const status = hasFoods
    ? t('progress.foodCount', { count: foodItems.length })
    : t('progress.starting');
  useAnnouncement(status);

  const hero = (
    <>
      <MealHero
        review={review}
        photoUris={photoUris}
        description={kind === 'description' ? draft.text : undefined}
        visibleHeight={heroHeight}
        onSelectFood={selectFood}
        defaultPhotoIndex={
          draft.addedPhotoCount > 0 ? photoUris.length - 1 : pinnedFoods.at(-1)?.point.photo
        }
      />
      {photoUris.length > 0 && (
        <View style={styles.scanArea}>
          <ScanLine />
        </View>
      )}
    </>
  );
  const footer = (
    <BottomBar plain style={layout.stack}>
      <Button label={t('progress.leave')} variant="secondary" onPress={leave} />
      <Text variant="caption" color="secondary" align="center">
        {t('progress.leaveHint')}
      </Text>
    </BottomBar>
  );

  return (
    <>
      <ReviewLayout
        hero={hero}
        heroHeight={heroHeight}
        title={title}
        headerAction={
          <Button label={t('common:cancel')} variant="overlay" size="small" onPress={retake} />
        }
        footer={footer}
        onClose={leave}
      >
        <View style={layout.spread}>
          <View style={layout.fill}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text variant="secondary" color="secondary">
              {status}
            </Text>
          </View>
          {hasFoods && <KcalText kcal={totals.kcal} variant="display" color="secondary" />}
        </View>
        <FoodListCard>
          {foodItems.map((item) => (
            <FoodRow
              key={item.id}
              item={item}
              pinNumber={pinnedFoods.find(({ id }) => id === item.id)?.number}
              onPress={selectFood && (() => selectFood(item.id))}
            />
          ))}
          <PendingFoodRow label={title} />
        </FoodListCard>
      </ReviewLayout>
      <PinnedFoodSheet
        foodId={selectedId}
        editor={editor}
        corrections={corrections}
        photoUris={photoUris}
        heroHeight={heroHeight}
        onClose={() => onSelectFood(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scanArea: { ...layout.cover, ...layout.untouchable, bottom: radius.sheet, opacity: 0.6 },
});
