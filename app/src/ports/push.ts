import type { Destination, ScheduledReminder } from '@mesura/core/reminders/reminder';

/** `undecided` as long as the system is willing to ask the user. */
export type PushPermission = 'granted' | 'denied' | 'undecided';

/** News from the server. It carries no text: the app then fetches what changed. */
export interface PushMessage {
  topic: 'support';
}

export interface Push {
  /** Asks for permission, unless the user has already answered. */
  register(): Promise<PushPermission>;
  /** Replaces a pending one with the same id. One whose time has come is shown at once. */
  schedule(reminder: ScheduledReminder): Promise<void>;
  /** Removes it, whether it is pending or already shown. */
  cancel(id: string): Promise<void>;
  /** Returns the way to stop listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Hands a message to the listeners. With no push vendor, the app's event stream calls this. */
  receive(message: PushMessage): void;
  /** The first listener also hears of a tap that came before it, such as one that launched the app. */
  onTap(listener: (destination: Destination) => void): () => void;
  /** Never asks. */
  permission(): Promise<PushPermission>;
  pending(): Promise<ScheduledReminder[]>;
  /** Removes all that are pending or shown. */
  clear(): Promise<void>;
  /** How late the system may deliver. */
  slackMs: number;
}
