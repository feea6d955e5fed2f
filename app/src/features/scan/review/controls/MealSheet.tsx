import type { ReviewEditor } from '../reviewEditor';
import { AddSheet } from './AddSheet';
import { MealDetailsSheet } from './MealDetailsSheet';
import { OilSheet } from './OilSheet';
import { ShareSheet } from './ShareSheet';
import { WeightSheet } from './WeightSheet';

export type MealSheetName = 'details' | 'add' | 'weight' | 'weightWithPlate' | 'oil' | 'share';

interface MealSheetProps {
  name: MealSheetName;
  editor: ReviewEditor;
  usualTareG?: number;
  onAddPhoto?: () => void;
  onClose: () => void;
}

/** One of the sheets that edit the whole meal. */
export function MealSheet({ name, usualTareG, onAddPhoto, ...props }: MealSheetProps) {
  switch (name) {
    case 'details':
      return <MealDetailsSheet {...props} />;
    case 'add':
      return <AddSheet {...props} onAddPhoto={onAddPhoto} />;
    case 'weight':
    case 'weightWithPlate':
      return (
        <WeightSheet
          {...props}
          usualTareG={usualTareG}
          startsWithPlate={name === 'weightWithPlate'}
        />
      );
    case 'oil':
      return <OilSheet {...props} />;
    case 'share':
      return <ShareSheet {...props} />;
  }
}
