import { useRuntime } from '@/runtime/context';
import { Action, Actions, Section } from '../panel/parts';
import { sampleDiary } from './sampleDiary';

export function DiarySection() {
  const runtime = useRuntime();
  return (
    <Section title="Diary">
      <Actions>
        <Action label="Log a week of meals" onPress={() => sampleDiary.logWeek(runtime)} />
        <Action label="Exceed today's target" onPress={() => sampleDiary.exceedTarget(runtime)} />
        <Action label="Save a recipe" onPress={() => sampleDiary.saveRecipe(runtime)} />
      </Actions>
    </Section>
  );
}
