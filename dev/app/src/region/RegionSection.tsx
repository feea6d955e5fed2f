import type { Region } from '@mesura/core/region';
import { useStore } from 'zustand';
import { useRuntime } from '@/runtime/context';
import { Action, Actions, Note, Section } from '../panel/parts';
import { SAMPLE_REGIONS } from './sampleRegions';

export function RegionSection() {
  const { regionStore, reminders } = useRuntime();
  const { code, uses24HourClock } = useStore(regionStore);

  function updateRegion(changes: Partial<Region>) {
    regionStore.setState(changes);
    return reminders.reschedule();
  }

  return (
    <Section title="Region">
      <Note>{`${code ?? 'No region'}, ${uses24HourClock ? 24 : 12}-hour clock. A choice lasts until the app returns from the background.`}</Note>
      <Actions>
        {Object.values(SAMPLE_REGIONS).map((region) => (
          <Action key={region.code} label={region.code} onPress={() => updateRegion(region)} />
        ))}
        <Action
          label="Toggle 24-hour clock"
          onPress={() => updateRegion({ uses24HourClock: !uses24HourClock })}
        />
      </Actions>
    </Section>
  );
}
