import {useSyncExternalStore} from 'react';
import type {Settings} from '../domain/settings';
import type {SettingsActions, SettingsStore} from '../storage/settingsStore';
import {createRequiredContext, useRequiredContext} from './requiredContext';

export const SettingsContext =
  createRequiredContext<SettingsStore>('SettingsContext');

export function useSettings(): Settings {
  const {subscribe, getSnapshot} = useRequiredContext(SettingsContext);
  return useSyncExternalStore(subscribe, getSnapshot);
}

export function useSettingsActions(): SettingsActions {
  return useRequiredContext(SettingsContext).actions;
}
