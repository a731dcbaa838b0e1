/** Persistent string storage. A rejected write leaves the previous value. */
export interface KeyValueStore {
  /** Resolves null for a missing key, and rejects when the read fails. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
