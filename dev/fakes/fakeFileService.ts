import {countUtf8Bytes} from '../../src/domain/serialization';
import {FileTooLargeError} from '../../src/services/fileErrors';
import type {FileService, IncomingFile} from '../../src/services/FileService';
import {createGate} from './gate';

type FakeFileService = FileService & {
  sharedDealFiles: {baseName: string; text: string}[];
  sharedPdfs: {baseName: string; html: string}[];
  /** Each `pickFile` takes the oldest queued file; with none, it cancels. */
  queuePickedFile(name: string | null, text: string): void;
  /** Queues a file whose `readText` rejects. */
  queueUnreadableFile(name: string | null): void;
  /** Before any subscription, this is the file that launches the app. */
  openFile(name: string | null, text: string): void;
  setShareFailure(shouldFail: boolean): void;
  /** Keeps `sharePdf` before `onRendered` until the returned function is called. */
  holdPdfRendering(): () => void;
};

function createIncomingFile(name: string | null, text: string): IncomingFile {
  return {
    name,
    async readText(maxByteCount) {
      if (countUtf8Bytes(text) > maxByteCount) {
        throw new FileTooLargeError(`The file exceeds ${maxByteCount} bytes`);
      }
      return text;
    },
  };
}

export function createFakeFileService(): FakeFileService {
  const sharedDealFiles: FakeFileService['sharedDealFiles'] = [];
  const sharedPdfs: FakeFileService['sharedPdfs'] = [];
  const queuedFiles: IncomingFile[] = [];
  const listeners = new Set<(file: IncomingFile) => void>();
  const renderGate = createGate();
  let launchFile: IncomingFile | null = null;
  let shouldShareFail = false;

  function throwInjectedShareFailure(): void {
    if (shouldShareFail) {
      throw new Error('Injected share failure');
    }
  }

  return {
    sharedDealFiles,
    sharedPdfs,
    pickFile: async () => queuedFiles.shift() ?? null,
    subscribeToOpenedFiles(listener) {
      listeners.add(listener);
      // Asynchronous, as Linking.getInitialURL is.
      Promise.resolve().then(() => {
        if (launchFile !== null && listeners.has(listener)) {
          listener(launchFile);
          launchFile = null;
        }
      });
      return () => listeners.delete(listener);
    },
    async shareDealFile(file) {
      throwInjectedShareFailure();
      sharedDealFiles.push(file);
    },
    async sharePdf({baseName, html, onRendered}) {
      await renderGate.waitUntilOpen();
      throwInjectedShareFailure();
      onRendered();
      sharedPdfs.push({baseName, html});
    },
    queuePickedFile(name, text) {
      queuedFiles.push(createIncomingFile(name, text));
    },
    queueUnreadableFile(name) {
      queuedFiles.push({
        name,
        readText: () => Promise.reject(new Error('Injected read failure')),
      });
    },
    openFile(name, text) {
      const file = createIncomingFile(name, text);
      if (listeners.size === 0) {
        launchFile = file;
      }
      listeners.forEach(listener => listener(file));
    },
    setShareFailure(shouldFail) {
      shouldShareFail = shouldFail;
    },
    holdPdfRendering: renderGate.close,
  };
}
