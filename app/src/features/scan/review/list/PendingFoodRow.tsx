import { SkeletonRow } from '@/components/SkeletonRow';
import { Spinner } from '@/components/Spinner';

/** The skeleton of the next food, while the scan runs. */
export function PendingFoodRow({ label }: { label: string }) {
  return (
    <SkeletonRow>
      <Spinner size={20} label={label} />
    </SkeletonRow>
  );
}
