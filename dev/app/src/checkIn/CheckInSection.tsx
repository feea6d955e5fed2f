import { useRuntime } from '@/runtime/context';
import { Action, Actions, Note, Section } from '../panel/parts';
import { checkInScenarios } from './scenarios';

const SCENARIOS_BY_LABEL = {
  'Ready check-in': checkInScenarios.loadReadyCheckIn,
  'Check-in with missing data': checkInScenarios.loadEarlyCheckIn,
  'Reached goal': checkInScenarios.loadReachedGoal,
  'Suspicious scale reading': checkInScenarios.receiveSuspiciousReading,
};

export function CheckInSection() {
  const runtime = useRuntime();
  return (
    <Section title="Goal and check-in">
      <Note>Each shows on Today. The first three replace the diary with a fat-loss history.</Note>
      <Actions>
        {Object.entries(SCENARIOS_BY_LABEL).map(([label, runScenario]) => (
          <Action key={label} label={label} onPress={() => runScenario(runtime)} />
        ))}
      </Actions>
    </Section>
  );
}
