import type { FoodKind } from '@mesura/core/foodKinds';
import { chooseFoodPicture } from '@mesura/core/pictures/chooseFoodPicture';
import { useMemo } from 'react';
import { PictureTile } from '@/components/Picture';

interface FoodPictureProps {
  food: { name: string; kind?: FoodKind };
  size?: number;
}

export function FoodPicture({ food: { name, kind }, size }: FoodPictureProps) {
  const picture = useMemo(() => chooseFoodPicture(name, kind), [name, kind]);
  return <PictureTile name={picture} size={size} />;
}
