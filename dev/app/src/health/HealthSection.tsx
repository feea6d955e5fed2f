import { DAY_MS } from '@mesura/core/days';
import { roundTo } from '@mesura/core/numbers';
import { useStore } from 'zustand';
import type { NutritionSample, WeightReading, WeightSample } from '@/ports/healthStore';
import { useRuntime, useTimeZone } from '@/runtime/context';
import { Action, Actions, Note, Section } from '../panel/parts';
import { shortTime } from '../panel/shortTime';
import { isMemoryHealthStore, type MemoryHealthStore } from './memoryHealthStore';

const LISTED = 6;
const PERMISSIONS = [
  { label: 'Allow health access', value: 'granted' },
  { label: 'Deny health access', value: 'denied' },
  { label: 'No health store', value: 'unavailable' },
] as const;
const WEIGHINGS = [
  { label: 'Scale: 80 kg now', kg: 80, agoMs: 0 },
  { label: 'Scale: 79.4 kg now', kg: 79.4, agoMs: 0 },
  { label: 'Scale: 81 kg yesterday', kg: 81, agoMs: DAY_MS },
];

const grams = (value: number | null) => (value === null ? '?' : roundTo(value, 1));

function describe(record: NutritionSample | WeightSample | WeightReading) {
  if ('kg' in record)
    return `${roundTo(record.kg, 1)} kg from ${'version' in record ? 'Mesura' : 'a scale'}`;
  const { name, kcal, proteinG, carbsG, fatG } = record;
  return `${name}: ${kcal} kcal, P ${grams(proteinG)} C ${grams(carbsG)} F ${grams(fatG)}`;
}

/** A development build on a phone uses the phone's own store, which has its own screens. */
export function HealthSection() {
  const { healthStore } = useRuntime().services;
  return isMemoryHealthStore(healthStore) ? <Records healthStore={healthStore} /> : null;
}

function Records({ healthStore }: { healthStore: MemoryHealthStore }) {
  const { clock, events } = useRuntime();
  const timeZone = useTimeZone();
  const { permission, samples, readings } = useStore(healthStore.records);
  const stored = [...samples, ...readings].sort((a, b) => b.at - a.at);

  function addYearOfReadings() {
    for (let daysAgo = 365; daysAgo > 0; daysAgo--) {
      healthStore.stepOnScale({ kg: 80 + daysAgo / 50, at: clock.now() - daysAgo * DAY_MS });
    }
  }

  function deleteLastReading() {
    const reading = readings.at(-1);
    if (reading) healthStore.deleteReading(reading.id);
  }

  const outsideTheApp = (change: () => void) => () => {
    change();
    events.emit('foreground');
  };

  return (
    <Section title="Health store">
      <Actions>
        {PERMISSIONS.map(({ label, value }) => (
          <Action
            key={label}
            label={label}
            selected={permission === value}
            onPress={outsideTheApp(() => healthStore.records.setState({ permission: value }))}
          />
        ))}
        {WEIGHINGS.map(({ label, kg, agoMs }) => (
          <Action
            key={label}
            label={label}
            onPress={outsideTheApp(() => healthStore.stepOnScale({ kg, at: clock.now() - agoMs }))}
          />
        ))}
        <Action label="Scale: a year of readings" onPress={outsideTheApp(addYearOfReadings)} />
        <Action label="Scale: remove the last reading" onPress={outsideTheApp(deleteLastReading)} />
      </Actions>
      <Note>{`${stored.length} stored`}</Note>
      {stored.slice(0, LISTED).map((record, index) => (
        <Note key={index}>{`${shortTime(record.at, timeZone)} · ${describe(record)}`}</Note>
      ))}
    </Section>
  );
}
