import type { RegistryState } from '@/db/diaries/registryState';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/createRuntime';
import { Action, Actions, Note, Section } from '../panel/parts';
import { loadSampleHistory } from './loadSampleHistory';
import { skipOnboarding } from './person';

async function eraseAllDiaries({ backup, diaries, phoneSettings, session }: Runtime) {
  const registry = phoneSettings.define<RegistryState | null>('diaries', null).get();
  for (const { id } of registry?.closedDiaries ?? []) await diaries.removeClosedDiary(id);
  await session.end();
  await backup.wipe();
}

export function SamplesSection() {
  const runtime = useRuntime();
  return (
    <Section title="Sample data">
      <Note>Sample month and Ten years replace all meals, weigh-ins and fasts.</Note>
      <Actions>
        <Action label="Skip onboarding" onPress={() => skipOnboarding(runtime)} />
        <Action label="Sample month" onPress={() => loadSampleHistory(runtime, 30)} />
        <Action label="Ten years" onPress={() => loadSampleHistory(runtime, 3650)} />
        <Action label="Fresh install" onPress={() => eraseAllDiaries(runtime)} />
      </Actions>
    </Section>
  );
}
