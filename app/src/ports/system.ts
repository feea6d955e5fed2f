export interface System {
  /** Opens Mesura's page in the phone's settings, where permissions are granted. */
  openSettings(): Promise<void>;
}
