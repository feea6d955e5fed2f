export interface System {
  /** Opens Mesura's page in the phone's settings, where permissions are granted. */
  openSettings(): Promise<void>;
  /** A folder for the database that cloud backups skip, where the default one does not do. */
  databaseDirectory?: string;
}
