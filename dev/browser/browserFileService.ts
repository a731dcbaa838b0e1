import {FileTooLargeError} from '../../src/services/fileErrors';
import type {FileService, IncomingFile} from '../../src/services/FileService';

type BrowserFileService = FileService & {
  /** Delivers `file` as if another app had opened it in this one. */
  openFile(file: IncomingFile): void;
};

function createIncomingFile(file: File): IncomingFile {
  return {
    name: file.name,
    async readText(maxByteCount) {
      if (file.size > maxByteCount) {
        throw new FileTooLargeError(`The file exceeds ${maxByteCount} bytes`);
      }
      return file.text();
    },
  };
}

export function pickBrowserFile(): Promise<IncomingFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.json';
  return new Promise(resolve => {
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? createIncomingFile(file) : null);
    };
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function downloadText(fileName: string, text: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], {type: 'application/json'}));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Loads `html` into a hidden frame, which replaces the previous one. */
function loadReportFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById('report')?.remove();
  const frame = document.createElement('iframe');
  frame.id = 'report';
  frame.hidden = true;
  frame.srcdoc = html;
  return new Promise(resolve => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

/** The picker is a file input, a deal file a download, and a PDF the print dialog. */
export function createBrowserFileService(): BrowserFileService {
  const listeners = new Set<(file: IncomingFile) => void>();
  return {
    pickFile: pickBrowserFile,
    subscribeToOpenedFiles(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openFile: file => listeners.forEach(listener => listener(file)),
    async shareDealFile({baseName, text}) {
      downloadText(`${baseName}.json`, text);
    },
    async sharePdf({html, onRendered}) {
      const frame = await loadReportFrame(html);
      onRendered();
      frame.contentWindow?.print();
    },
  };
}
