import { chooseFoodPicture } from '@mesura/core/pictures/chooseFoodPicture';
import { listPinnedFoods } from '@mesura/core/review/pinnedFoods';
import { getActiveItems, type Review } from '@mesura/core/review/review';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Picture } from '@/components/Picture';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { DescriptionQuote } from '../../components/DescriptionQuote';
import { PhotoPicker } from './PhotoPicker';
import { PinnedPhoto } from './PinnedPhoto';

const MAX_PICTURE_COUNT = 4;

function MealPictures({ review }: { review: Review }) {
  const styles = useStyles();
  const pictures = new Set(
    getActiveItems(review).map(({ name, kind }) => chooseFoodPicture(name, kind)),
  );
  return (
    <View style={layout.row}>
      {[...pictures].slice(0, MAX_PICTURE_COUNT).map((name) => (
        <View key={name} style={styles.pictureDisc}>
          <Picture name={name} size={size.tile} />
        </View>
      ))}
    </View>
  );
}

interface MealHeroProps {
  review: Review;
  photoUris: string[];
  description?: string;
  visibleHeight: number;
  /** Shown until the user picks another photo. */
  defaultPhotoIndex?: number;
  onSelectFood?: (id: string) => void;
}

/** The meal's photos with their pins. Without any, its description or its foods' pictures. */
export function MealHero({
  review,
  photoUris,
  description,
  visibleHeight,
  defaultPhotoIndex = 0,
  onSelectFood,
}: MealHeroProps) {
  const [pickedIndex, setPickedIndex] = useState<number>();
  const paddingTop = useSafeAreaInsets().top + space.xxl;
  const photoIndex = Math.min(pickedIndex ?? defaultPhotoIndex, photoUris.length - 1);

  if (photoUris.length === 0) {
    return (
      <View style={[layout.centre, { height: visibleHeight, paddingTop }]}>
        {description ? <DescriptionQuote text={description} /> : <MealPictures review={review} />}
      </View>
    );
  }
  return (
    <>
      <PinnedPhoto
        key={photoIndex}
        photoUris={photoUris}
        photoIndex={photoIndex}
        visibleHeight={visibleHeight}
        foods={listPinnedFoods(review, photoUris.length)}
        onSelect={onSelectFood}
      />
      {photoUris.length > 1 && (
        <PhotoPicker photoUris={photoUris} selectedIndex={photoIndex} onSelect={setPickedIndex} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pictureDisc: { padding: space.md, borderRadius: radius.pill, backgroundColor: colors.glassLight },
}));
