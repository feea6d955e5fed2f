import { useEffect, useState } from 'react';
import { durations, useReducedMotion } from '@/styles/motion';
import { Layer } from '../Layer';
import { SheetCard, type SheetProps } from './SheetCard';

/** A floating card over the page. An `overlay` route leaves `visible` out and goes back on close. */
export function Sheet({ visible = true, ...props }: SheetProps) {
  const reduced = useReducedMotion();
  const [lingering, setLingering] = useState(visible);
  if (visible && !lingering) setLingering(true);
  const leaving = lingering && !visible;

  useEffect(() => {
    if (!leaving) return;
    const timer = setTimeout(() => setLingering(false), durations.sheet);
    return () => clearTimeout(timer);
  }, [leaving]);

  if (!visible && (reduced || !lingering)) return null;
  return (
    <Layer modal={visible}>
      <SheetCard visible={visible} {...props} />
    </Layer>
  );
}
