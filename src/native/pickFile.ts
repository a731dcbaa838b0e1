import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {IncomingFile} from '../services/FileService';
import {assertByteCount, readLocalFile} from './readLocalFile';

/** A second call while the picker is open counts as cancelled. */
const CANCELLATION_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

export async function pickFile(): Promise<IncomingFile | null> {
  // Android providers often label JSON as application/octet-stream.
  const type =
    Platform.OS === 'ios' ? [types.json, types.plainText] : [types.allFiles];
  try {
    // The result's `error` field only reports missing metadata, so the file is still read.
    const [{uri, name, size}] = await pick({type});
    return {
      name,
      async readText(maxByteCount) {
        // Reading loads the whole file into memory, so a known size is checked first.
        assertByteCount(size ?? 0, maxByteCount);
        return readLocalFile(uri, maxByteCount);
      },
    };
  } catch (error) {
    if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}
