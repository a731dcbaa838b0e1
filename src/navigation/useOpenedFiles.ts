import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useIsAppReady} from '../contexts/useIsAppReady';
import {useFileImport} from '../screens/common/useFileImport';

/** Shows the import preview, above any open screen, when another app opens a file. */
export function useOpenedFiles(): void {
  const {files} = useServices();
  const isAppReady = useIsAppReady();
  const onFileOpened = useEffectEvent(useFileImport().previewFile);

  useEffect(() => {
    if (isAppReady) {
      return files.subscribeToOpenedFiles(file => onFileOpened(file));
    }
  }, [files, isAppReady]);
}
