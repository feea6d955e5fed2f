import type { ScheduledReminder } from '@mesura/core/reminders/reminder';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useNow, useRuntime, useTimeZone } from '@/runtime/context';
import { devClock } from '../clock/devClock';
import { Action, Actions, Note, Section } from '../panel/parts';
import { shortTime } from '../panel/shortTime';
import { isLocalPush, type LocalPush } from './localPush';

const LISTED = 6;
const PERMISSIONS = [
  { label: 'Not asked yet', value: 'undecided' },
  { label: 'Allow notifications', value: 'granted' },
  { label: 'Deny notifications', value: 'denied' },
] as const;

export function NotificationsSection() {
  const { push } = useRuntime().services;
  const timeZone = useTimeZone();
  const now = useNow(1000);
  const [pending, setPending] = useState<ScheduledReminder[]>([]);
  useEffect(() => void push.pending().then(setPending), [push, now]);
  const [next] = pending;

  return (
    <Section title="Notifications">
      {isLocalPush(push) && <Permissions push={push} />}
      <Note>{`${pending.length} scheduled`}</Note>
      {pending.slice(0, LISTED).map(({ id, at, title }) => (
        <Note key={id}>{`${shortTime(at, timeZone)} · ${title}`}</Note>
      ))}
      {next && (
        <Actions>
          <Action
            label="Skip to the next one"
            onPress={() => devClock.advance(next.at - devClock.now())}
          />
        </Actions>
      )}
    </Section>
  );
}

function Permissions({ push }: { push: LocalPush }) {
  const { events } = useRuntime();
  const permission = useStore(push.centre, (state) => state.permission);
  return (
    <Actions>
      {PERMISSIONS.map(({ label, value }) => (
        <Action
          key={value}
          label={label}
          selected={permission === value}
          onPress={() => {
            push.centre.setState({ permission: value });
            // On a phone, the user now comes back from the system settings.
            events.emit('foreground');
          }}
        />
      ))}
    </Actions>
  );
}
