import { cropPhoto, projectPoint } from '@mesura/core/pins/cropPhoto';
import type { Size } from '@mesura/core/pins/geometry';
import { layOutPins } from '@mesura/core/pins/layOutPins';
import type { PinnedFood } from '@mesura/core/review/pinnedFoods';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TemporaryPhoto } from '@/features/camera/components/TemporaryPhoto';
import { layout } from '@/styles/layout';
import { radius } from '@/styles/tokens';
import { estimatePinWidth, FoodPin } from './FoodPin';
import { Spotlight } from './Spotlight';
import { usePinArea } from './usePinArea';

const FILLER_BLUR_RADIUS = 30;

interface PinnedPhotoProps {
  photoUris: string[];
  photoIndex: number;
  /** The height above the sheet that covers the rest of the parent. */
  visibleHeight: number;
  foods: PinnedFood[];
  /** Darkens the photo around this food and hides the other pins. */
  highlightedId?: string;
  onSelect?: (id: string) => void;
}

/** Fills its parent with one of the photos and the pins of the foods in it. */
export function PinnedPhoto({
  photoUris,
  photoIndex,
  visibleHeight,
  foods,
  highlightedId,
  onSelect,
}: PinnedPhotoProps) {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [photoSize, setPhotoSize] = useState<Size>();
  const area = usePinArea({ width, height: visibleHeight }, photoUris.length);
  const uri = photoUris[photoIndex];
  if (!uri) return null;

  const visibleFoods = photoSize ? foods.filter(({ point }) => point.photo === photoIndex) : [];
  // The photo continues behind the sheet's rounded corners.
  const frame = { width, height: visibleHeight + radius.sheet };
  const points = visibleFoods.map(({ point }) => point);
  const photoRect = cropPhoto({ photo: photoSize ?? frame, frame, bounds: area.bounds, points });
  const { x: left, y: top, ...croppedSize } = photoRect;
  const requests = visibleFoods.map((food) => ({
    ...food,
    anchor: projectPoint(food.point, photoRect),
    labelledWidth: estimatePinWidth(food.name),
  }));
  const highlighted = requests.find(({ id }) => id === highlightedId);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={styles.filler}>
        <TemporaryPhoto uri={uri} blurRadius={FILLER_BLUR_RADIUS} />
      </View>
      <View style={{ position: 'absolute', left, top, ...croppedSize }}>
        <TemporaryPhoto uri={uri} onLoad={({ source }) => setPhotoSize((size) => size ?? source)} />
      </View>
      {highlighted && <Spotlight centre={highlighted.anchor} />}
      {layOutPins(highlighted ? [highlighted] : requests, area).map((pin) => (
        <FoodPin key={pin.id} pin={pin} onPress={onSelect && (() => onSelect(pin.id))} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...layout.cover, overflow: 'hidden' },
  // Fills what a scaled-down photo leaves empty. The margin hides the blur's faded edges.
  filler: { ...layout.cover, margin: -2 * FILLER_BLUR_RADIUS },
});
