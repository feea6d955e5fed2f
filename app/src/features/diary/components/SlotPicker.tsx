import { slots, type Slot } from '@mesura/core/nutrition';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { Tone } from '@/styles/theme';
import { slotIcons } from '../slotIcons';

interface SlotPickerProps {
  value: Slot;
  onChange: (slot: Slot) => void;
  /** Set it when the chip is on a card rather than on the page background. */
  tone?: Tone;
}

/** A chip that shows the slot and opens a sheet to change it. */
export function SlotPicker({ value, onChange, tone }: SlotPickerProps) {
  const { t } = useTranslation(['common', 'addFood']);
  const [isOpen, setOpen] = useState(false);
  const title = t('addFood:placement.slot');

  function openSheet() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function selectSlot(slot: Slot) {
    setOpen(false);
    onChange(slot);
  }

  return (
    <>
      <Chip
        label={t(`slots.${value}`)}
        aria-label={`${title}: ${t(`slots.${value}`)}`}
        accent
        tone={tone}
        icon={slotIcons[value]}
        trailingIcon={ChevronDown}
        onPress={openSheet}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          <ListGroup plain>
            {slots.map((slot) => (
              <ListRow
                key={slot}
                title={t(`slots.${slot}`)}
                icon={slotIcons[slot]}
                selected={slot === value}
                onPress={() => selectSlot(slot)}
              />
            ))}
          </ListGroup>
        </View>
      </Sheet>
    </>
  );
}
