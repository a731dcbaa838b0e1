import {Keyboard} from 'react-native';
import {showToast} from '../../components/ToastHost';
import {useRouteObjects} from '../../contexts/RouteObjectsContext';
import {useServices} from '../../contexts/ServicesContext';
import type {IncomingFile} from '../../services/FileService';
import {useRootNavigation} from './useRootNavigation';

export function useFileImport() {
  const navigation = useRootNavigation();
  const {files} = useServices();
  const {setIncomingFile} = useRouteObjects();

  function previewFile(file: IncomingFile): void {
    Keyboard.dismiss();
    setIncomingFile(file);
    navigation.navigate('Import');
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
