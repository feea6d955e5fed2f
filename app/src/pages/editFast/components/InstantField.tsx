import { clockTimeOf, instantOf, minutesOf, wallClock, type Instant } from '@mesura/core/days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayField } from '@/components/DayField';
import { PickerRow } from '@/components/PickerRow';
import { TimeField } from '@/components/TimeField';
import { useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';

interface InstantFieldProps {
  boundary: 'start' | 'end';
  value: Instant;
  timeZone: string;
  onChange: (value: Instant) => void;
}

export function InstantField({ boundary, value, timeZone, onChange }: InstantFieldProps) {
  const { t } = useTranslation('fasting');
  const today = useToday();
  const { day, minutes } = wallClock(value, timeZone);
  return (
    <PickerRow label={t(`editor.${boundary}.label`)}>
      <View style={[layout.wrap, layout.shrink, layout.stack]}>
        <DayField
          hideLabel
          label={t(`editor.${boundary}.date`)}
          value={day}
          max={today}
          onChange={(pickedDay) => onChange(instantOf(pickedDay, minutes, timeZone))}
        />
        <TimeField
          hideLabel
          label={t(`editor.${boundary}.time`)}
          value={clockTimeOf(minutes)}
          onChange={(time) => onChange(instantOf(day, minutesOf(time), timeZone))}
        />
      </View>
    </PickerRow>
  );
}
