import {showToast} from '../../components/ToastHost';
import {useSettingsActions} from '../../contexts/SettingsContext';
import type {Settings} from '../../domain/settings';

/** Returns the function that stores `patch`, and shows a toast when it cannot. */
export function useSettingsUpdate() {
  const {updateSettings} = useSettingsActions();
  return async (patch: Partial<Settings>): Promise<boolean> => {
    const isStored = await updateSettings(patch);
    if (!isStored) {
      showToast(
        'error',
        "Couldn't save",
        'Your settings were not changed. Try again.',
      );
    }
    return isStored;
  };
}
