import type { Placement } from '@mesura/core/diary/entry';
import type { Slot } from '@mesura/core/nutrition';

export type DiaryParams = {
  AddFood: { slot?: Slot } | undefined;
  ManualEntry: Placement & { barcode?: string; name?: string };
  Search: Placement;
  /** Opened through `usePickFoods`, which gets the choice back. */
  PickFood: { query?: string; single?: boolean };
  EditEntry: { id: string };
  Meal: { id: string };
  /** Without an `id`, a new Food. With a `barcode`, it starts from that bundled product. */
  OwnFood: { id?: string; name?: string; barcode?: string };
};
