import type {KeyValueStore} from '../../src/services/KeyValueStore';
import {createGate} from './gate';

/** True affects every key, a list only those keys, and false none. */
type FailingKeys = boolean | readonly string[];

type MemoryKeyValueStore = KeyValueStore & {
  /** The live contents. */
  values: Record<string, string>;
  setReadFailure(keys: FailingKeys): void;
  setWriteFailure(keys: FailingKeys): void;
  /** Keeps reads pending until the returned function is called. */
  holdReads(): () => void;
  /** Keeps writes pending until the returned function is called. */
  holdWrites(): () => void;
};

function includesKey(keys: FailingKeys, key: string): boolean {
  return typeof keys === 'boolean' ? keys : keys.includes(key);
}

export function createMemoryKeyValueStore(): MemoryKeyValueStore {
  const values: Record<string, string> = {};
  const readGate = createGate();
  const writeGate = createGate();
  let failingReadKeys: FailingKeys = false;
  let failingWriteKeys: FailingKeys = false;

  return {
    values,
    async getItem(key) {
      await readGate.waitUntilOpen();
      if (includesKey(failingReadKeys, key)) {
        throw new Error(`Injected read failure for key "${key}"`);
      }
      return values[key] ?? null;
    },
    async setItem(key, value) {
      await writeGate.waitUntilOpen();
      if (includesKey(failingWriteKeys, key)) {
        throw new Error(`Injected write failure for key "${key}"`);
      }
      values[key] = value;
    },
    setReadFailure(keys) {
      failingReadKeys = keys;
    },
    setWriteFailure(keys) {
      failingWriteKeys = keys;
    },
    holdReads: readGate.close,
    holdWrites: writeGate.close,
  };
}
