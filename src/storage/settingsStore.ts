import {parseSettings, type Settings} from '../domain/settings';
import type {KeyValueStore} from '../services/KeyValueStore';
import type {Observable} from './observable';
import {createPersistedValue} from './persistedValue';

export type SettingsActions = {
  /** Replaces each field of `patch` whole. Resolves false when not stored. */
  updateSettings(patch: Partial<Settings>): Promise<boolean>;
};

export type SettingsStore = Observable<Settings> & {
  load(): Promise<void>;
  actions: SettingsActions;
};

export function createSettingsStore(
  keyValueStore: KeyValueStore,
): SettingsStore {
  const {update, ...store} = createPersistedValue(
    keyValueStore,
    'settings',
    parseSettings,
  );
  return {
    ...store,
    actions: {
      updateSettings: patch => update(settings => ({...settings, ...patch})),
    },
  };
}
