/** The photos of unsaved scans. They survive a restart and are excluded from the phone's backups. */
export interface PhotoStore {
  /** Moves the temporary JPEG at `sourceUri` into the store, and resolves to its new URI. */
  save(id: string, sourceUri: string): Promise<string>;
  /** Resolves to the URI of every photo, by id. A URI is valid only in the current process. */
  list(): Promise<Map<string, string>>;
  /** A missing photo is not an error. */
  remove(id: string): Promise<void>;
}
