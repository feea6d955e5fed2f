import type { Instant } from '@mesura/core/days';

export interface Clock {
  now(): Instant;
  /** The IANA name of the zone that the phone is in. */
  timeZone(): string;
  /** Calls back when the time or the zone may have jumped. Returns the way to stop. */
  onJump(listener: () => void): () => void;
}
