import { useStore } from 'zustand';
import { useRuntime } from '@/runtime/context';
import { Action, Actions, Note, Section } from '../panel/parts';

export function NetworkSection() {
  const { store } = useRuntime().network;
  const isOnline = useStore(store, (state) => state.online);
  return (
    <Section title="Network">
      <Actions>
        <Action
          label="Airplane mode"
          selected={!isOnline}
          onPress={() => store.setState({ online: !isOnline })}
        />
      </Actions>
      <Note>It ends when the app restarts or returns from the background.</Note>
    </Section>
  );
}
