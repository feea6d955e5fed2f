import type { Placement } from '@mesura/core/diary/entry';
import type { Slot } from '@mesura/core/nutrition';
import { PageHeader } from '@/components/PageHeader';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/runtime/context';
import { SlotPicker } from './SlotPicker';

type LoggingHeaderProps = Placement & { title: string; onSlotChange: (slot: Slot) => void };

/** The header of a page that logs food: a slot picker, and the date unless it is today. */
export function LoggingHeader({ title, date, slot, onSlotChange }: LoggingHeaderProps) {
  const format = useFormat();
  const isToday = date === useToday();
  return (
    <PageHeader
      title={title}
      subtitle={isToday ? undefined : format.relativeDay(date)}
      trailing={<SlotPicker value={slot} onChange={onSlotChange} />}
    />
  );
}
