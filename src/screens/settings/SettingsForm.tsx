import {useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {AppText} from '../../components/AppText';
import {FormScrollView} from '../../components/form/FormScrollView';
import {HeaderButton} from '../../components/HeaderButton';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScreenLayout} from '../../components/ScreenLayout';
import {useServices} from '../../contexts/ServicesContext';
import type {Settings} from '../../domain/settings';
import {DiscardGuard} from '../common/DiscardGuard';
import {useAutoClose} from '../common/useAutoClose';
import {useExclusiveTask} from '../common/useExclusiveTask';
import {useSettingsUpdate} from './useSettingsUpdate';

type SettingsFormProps = {
  title: string;
  introduction: string;
  /** The settings that Save stores. Null while the form is invalid. */
  patch: Partial<Settings> | null;
  hasUnsavedChanges: boolean;
  children: ReactNode;
};

/** A screen with Cancel and Save that edits some of the settings. */
export function SettingsForm({
  title,
  introduction,
  patch,
  hasUnsavedChanges,
  children,
}: SettingsFormProps) {
  const {haptics} = useServices();
  const storeSettings = useSettingsUpdate();
  const {isRunning, runTask} = useExclusiveTask();
  const [isSaved, setIsSaved] = useState(false);

  // The render that sets `isSaved` releases DiscardGuard before the screen closes.
  useAutoClose(isSaved);

  async function savePatch() {
    Keyboard.dismiss();
    if (patch !== null && (await storeSettings(patch))) {
      haptics.playFeedback('save');
      setIsSaved(true);
    }
  }

  return (
    <ScreenLayout
      header={
        <NavigationHeader
          title={title}
          backLabel="Cancel"
          actions={
            <HeaderButton
              label="Save"
              isProminent
              isBusy={isRunning}
              isDisabled={patch === null}
              onPress={() => runTask(savePatch)}
            />
          }
        />
      }>
      <FormScrollView>
        <AppText color="secondaryText">{introduction}</AppText>
        {children}
      </FormScrollView>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges && !isSaved} />
    </ScreenLayout>
  );
}
