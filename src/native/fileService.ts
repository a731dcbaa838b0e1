import {fromByteArray} from 'base64-js';
import type {FileService} from '../services/FileService';
import {createOpenedFileSubscriber} from './openedFiles';
import {pickFile} from './pickFile';
import {renderPdf} from './renderPdf';
import {shareFile} from './shareFile';

/** Hermes provides this global, but React Native's types do not declare it. */
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

export function createFileService(pdfPageColor: string): FileService {
  return {
    pickFile,
    subscribeToOpenedFiles: createOpenedFileSubscriber(),
    async shareDealFile({baseName, text}) {
      const base64 = fromByteArray(new TextEncoder().encode(text));
      await shareFile({baseName, extension: 'json', base64});
    },
    async sharePdf({baseName, html, onRendered}) {
      const base64 = await renderPdf(html, pdfPageColor);
      onRendered();
      await shareFile({baseName, extension: 'pdf', base64});
    },
  };
}
