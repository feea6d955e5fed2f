import type { Region } from '@mesura/core/region';

export interface System {
  readRegion(): Region;
  /** Opens Mesura's page in the phone's settings, where permissions are granted. */
  openSettings(): Promise<void>;
}
