import type { LucideIcon } from 'lucide-react-native';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { Icon } from '@/components/Icon';
import { Viewfinder } from './Viewfinder';

interface EmptyViewfinderProps {
  /** Depicts the subject of the scan. */
  icon?: LucideIcon;
  aspectRatio?: number;
}

/** A Viewfinder for a page that has neither a camera preview nor a photo. */
export function EmptyViewfinder({ icon = UtensilsCrossed, aspectRatio }: EmptyViewfinderProps) {
  return (
    <Viewfinder aspectRatio={aspectRatio} isFilled>
      <Icon icon={icon} size={72} color="forestAccent" strokeWidth={1.25} />
    </Viewfinder>
  );
}
