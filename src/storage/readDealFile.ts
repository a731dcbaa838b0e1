import {
  MAX_DEAL_FILE_BYTES,
  parseDealFile,
  type DealFileResult,
} from '../domain/dealFile';
import {FileEncodingError, FileTooLargeError} from '../services/fileErrors';
import type {IncomingFile} from '../services/FileService';

/** Reads and parses a picked or opened file. Never rejects. */
export async function readDealFile(
  file: IncomingFile,
): Promise<DealFileResult> {
  try {
    return parseDealFile(await file.readText(MAX_DEAL_FILE_BYTES));
  } catch (error) {
    if (error instanceof FileTooLargeError) {
      return {ok: false, error: {cause: 'tooLarge'}};
    }
    if (error instanceof FileEncodingError) {
      return {ok: false, error: {cause: 'notDealFile'}};
    }
    return {ok: false, error: {cause: 'unreadable'}};
  }
}
