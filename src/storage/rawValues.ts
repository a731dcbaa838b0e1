import type {KeyValueStore} from '../services/KeyValueStore';

/** In UTF-8. Android writes a value above 2 MB, and then cannot read it. */
export const MAX_VALUE_BYTES = 1_800_000;

/**
 * Copies `rawValue` to the first free key of `<key>.backup.1`, `.2` and so on,
 * unless one of them already holds it. Rejects when a read or the write fails.
 */
export async function backUpRawValue(
  keyValueStore: KeyValueStore,
  key: string,
  rawValue: string,
): Promise<void> {
  for (let backupNumber = 1; ; backupNumber++) {
    const backupKey = `${key}.backup.${backupNumber}`;
    const existingBackup = await keyValueStore.getItem(backupKey);
    if (existingBackup === null) {
      return keyValueStore.setItem(backupKey, rawValue);
    }
    if (existingBackup === rawValue) {
      return;
    }
  }
}
