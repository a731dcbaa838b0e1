import {Linking} from 'react-native';
import type {FileService} from '../services/FileService';
import {isLocalUri, readLocalFile} from './readLocalFile';

/** The last segment of a `content:` URI is an opaque id, not a file name. */
function getFileName(uri: string): string | null {
  return uri.startsWith('file:')
    ? decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1))
    : null;
}

export function createOpenedFileSubscriber(): FileService['subscribeToOpenedFiles'] {
  // Linking.getInitialURL() resolves the same URL on every call.
  let isInitialUrlConsumed = false;

  return listener => {
    let isSubscribed = true;

    function reportFile(uri: string | null | undefined) {
      if (uri && isLocalUri(uri)) {
        listener({
          name: getFileName(uri),
          readText: maxByteCount => readLocalFile(uri, maxByteCount),
        });
      }
    }

    const subscription = Linking.addEventListener('url', ({url}) =>
      reportFile(url),
    );
    Linking.getInitialURL().then(url => {
      if (isSubscribed && !isInitialUrlConsumed) {
        isInitialUrlConsumed = true;
        reportFile(url);
      }
    });

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  };
}
