import {StackActions} from '@react-navigation/native';
import {Keyboard} from 'react-native';
import {showToast} from '../../components/ToastHost';
import {useRouteObjects} from '../../contexts/RouteObjectsContext';
import {useServices} from '../../contexts/ServicesContext';
import type {IncomingFile} from '../../services/FileService';
import {useRootNavigation} from './useRootNavigation';

export function useFileImport() {
  const navigation = useRootNavigation();
  const {files} = useServices();
  const {incomingFile} = useRouteObjects();

  /** Replaces the topmost screen when that is another file's preview. */
  function previewFile(file: IncomingFile): void {
    Keyboard.dismiss();
    incomingFile.setValue(file);
    navigation.dispatch(({routes, index}) =>
      routes[index].name === 'Import'
        ? StackActions.replace('Import')
        : StackActions.push('Import'),
    );
  }

  async function pickFile(): Promise<void> {
    try {
      const file = await files.pickFile();
      if (file !== null) {
        previewFile(file);
      }
    } catch {
      showToast(
        'error',
        "Couldn't open the file",
        'Save it to this phone and try again.',
      );
    }
  }

  return {previewFile, pickFile};
}
