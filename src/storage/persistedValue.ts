import {countUtf8Bytes, parseJson} from '../domain/serialization';
import type {KeyValueStore} from '../services/KeyValueStore';
import {createObservable, type Observable} from './observable';
import {backUpRawValue, MAX_VALUE_BYTES} from './rawValues';
import {createTaskQueue} from './taskQueue';

type PersistedValue<Value> = Observable<Value> & {
  /** Reads the key, unless a read has already succeeded. Never rejects. */
  load(): Promise<void>;
  /**
   * Writes the result of `getNextValue`, then publishes it. Writes nothing when
   * it returns its argument. Resolves false on any failure.
   */
  update(getNextValue: (value: Value) => Value): Promise<boolean>;
};

/**
 * One JSON value under `key`. `parseValue` returns a usable value for any JSON,
 * and for undefined. Stored text that it does not reproduce exactly (corrupt,
 * partly invalid, or of a newer version) is backed up before it is overwritten.
 */
export function createPersistedValue<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  parseValue: (json: unknown) => Value,
): PersistedValue<Value> {
  const {getSnapshot, subscribe, setSnapshot} = createObservable(
    parseValue(undefined),
  );
  const enqueueTask = createTaskQueue();
  let hasBeenRead = false;
  let rawValueToBackUp: string | null = null;

  async function readOnce(): Promise<void> {
    if (hasBeenRead) {
      return;
    }
    const rawValue = await keyValueStore.getItem(key);
    hasBeenRead = true;
    if (rawValue !== null) {
      const value = parseValue(parseJson(rawValue));
      rawValueToBackUp = JSON.stringify(value) === rawValue ? null : rawValue;
      setSnapshot(value);
    }
  }

  async function writeValue(value: Value): Promise<void> {
    const rawValue = JSON.stringify(value);
    if (countUtf8Bytes(rawValue) > MAX_VALUE_BYTES) {
      throw new RangeError(`${key} exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    if (rawValueToBackUp !== null) {
      await backUpRawValue(keyValueStore, key, rawValueToBackUp);
      rawValueToBackUp = null;
    }
    await keyValueStore.setItem(key, rawValue);
    setSnapshot(value);
  }

  return {
    getSnapshot,
    subscribe,
    async load() {
      if (!hasBeenRead) {
        // After a failure, the next load or update reads again.
        await enqueueTask(readOnce).catch(() => undefined);
      }
    },
    update: getNextValue =>
      enqueueTask(async () => {
        await readOnce();
        const nextValue = getNextValue(getSnapshot());
        if (nextValue !== getSnapshot()) {
          // Parsing gives the key order that the next launch compares against.
          await writeValue(parseValue(nextValue));
        }
        return true;
      }).catch(() => false),
  };
}
