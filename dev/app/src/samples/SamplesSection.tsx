import { useRuntime } from '@/runtime/context';
import { Action, Actions, Section } from '../panel/parts';
import { skipOnboarding } from './person';

export function SamplesSection() {
  const runtime = useRuntime();
  return (
    <Section title="Sample data">
      <Actions>
        <Action label="Skip onboarding" onPress={() => skipOnboarding(runtime)} />
        <Action label="Fresh install" onPress={() => runtime.backup.wipe()} />
      </Actions>
    </Section>
  );
}
