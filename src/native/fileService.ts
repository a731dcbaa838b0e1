import {fromByteArray} from 'base64-js';
import {encodeUtf8} from '../domain/serialization';
import type {FileService} from '../services/FileService';
import {createOpenedFileSubscriber} from './openedFiles';
import {pickFile} from './pickFile';
import {renderPdf} from './renderPdf';
import {shareFile} from './shareFile';

export function createFileService(pdfPageColor: string): FileService {
  return {
    pickFile,
    subscribeToOpenedFiles: createOpenedFileSubscriber(),
    async shareDealFile({baseName, text}) {
      const base64 = fromByteArray(encodeUtf8(text));
      await shareFile({baseName, extension: 'json', base64});
    },
    async sharePdf({baseName, html, onRendered}) {
      const base64 = await renderPdf(html, pdfPageColor);
      onRendered();
      await shareFile({baseName, extension: 'pdf', base64});
    },
  };
}
