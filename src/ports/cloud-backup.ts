/** `pending` is a file that exists but has not reached this device: never the same as `absent`. */
export type CloudFile =
  | { readonly state: 'absent' | 'pending' }
  | {
      readonly state: 'ready';
      /** The current version, then its conflict versions: each as UTF-8 JSON, in pieces. */
      readonly versions: readonly AsyncIterable<Uint8Array>[];
    };

/** The one file `presets-backup.json` in the platform's cloud. Failures throw. */
export interface CloudBackup {
  isAvailable(): Promise<boolean>;
  read(): Promise<CloudFile>;
  /**
   * Replaces the file once the last piece has arrived, so `json` may still be drawing on `read`.
   * Settles the conflict versions that the last `read` gave.
   */
  write(json: AsyncIterable<Uint8Array>): Promise<void>;
  /** Milliseconds since 1970, or null without a file. */
  lastModified(): Promise<number | null>;
  /** Keeps an unreadable file under another name, so that a new backup can start. */
  setAside(): Promise<void>;
}
