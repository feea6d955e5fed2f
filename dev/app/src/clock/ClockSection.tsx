import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { useNow, useTimeZone } from '@/runtime/context';
import { Action, Actions, Note, Section } from '../panel/parts';
import { devClock } from './devClock';

const JUMPS = {
  '+1 min': MINUTE_MS,
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+8 h': 8 * HOUR_MS,
  '+1 day': DAY_MS,
  '+31 days': 31 * DAY_MS,
};
const PLACES = { Madrid: 'Europe/Madrid', 'New York': 'America/New_York', Tokyo: 'Asia/Tokyo' };

export function ClockSection() {
  const timeZone = useTimeZone();
  const time = new Date(useNow(1000)).toLocaleString('en-GB', {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone,
  });
  return (
    <Section title="Clock">
      <Note>{`${time} (${timeZone})`}</Note>
      <Actions>
        {Object.entries(JUMPS).map(([label, ms]) => (
          <Action key={label} label={label} onPress={() => devClock.advance(ms)} />
        ))}
        {Object.entries(PLACES).map(([place, zone]) => (
          <Action key={zone} label={`Fly to ${place}`} onPress={() => devClock.travel(zone)} />
        ))}
        <Action label="Real time" onPress={devClock.reset} />
      </Actions>
    </Section>
  );
}
