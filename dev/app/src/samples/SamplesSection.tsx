import { useRuntime } from '@/runtime/context';
import { Action, Actions, Note, Section } from '../panel/parts';
import { loadSampleHistory } from './loadSampleHistory';
import { skipOnboarding } from './person';

export function SamplesSection() {
  const runtime = useRuntime();
  return (
    <Section title="Sample data">
      <Note>Sample month and Ten years replace all meals, weigh-ins and fasts.</Note>
      <Actions>
        <Action label="Skip onboarding" onPress={() => skipOnboarding(runtime)} />
        <Action label="Sample month" onPress={() => loadSampleHistory(runtime, 30)} />
        <Action label="Ten years" onPress={() => loadSampleHistory(runtime, 3650)} />
        <Action
          label="Fresh install"
          onPress={() => runtime.session.end().then(runtime.backup.wipe)}
        />
      </Actions>
    </Section>
  );
}
