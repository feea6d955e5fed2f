import { useRuntime } from '@/runtime/context';
import { Action, Actions, Note, Section } from '../panel/parts';
import { fastingScenarios } from './scenarios';

export function FastingSection() {
  const runtime = useRuntime();
  return (
    <Section title="Fasts">
      <Note>Each loads the sample month and shows on the Fasting tab.</Note>
      <Actions>
        {Object.entries(fastingScenarios).map(([label, loadScenario]) => (
          <Action key={label} label={label} onPress={() => loadScenario(runtime)} />
        ))}
      </Actions>
    </Section>
  );
}
