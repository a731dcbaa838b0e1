import {FileEncodingError, FileTooLargeError} from '../services/fileErrors';

/** Matches the scheme directly, because React Native's `URL` is a partial polyfill. */
export function isLocalUri(uri: string): boolean {
  return /^(file|content):\/\//.test(uri);
}

export function assertByteCount(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new FileTooLargeError(
      `byteCount ${byteCount} exceeds maxByteCount ${maxByteCount}`,
    );
  }
}

/** Reads a `file:` or `content:` URI as UTF-8, and rejects any other scheme. */
export async function readLocalFile(
  uri: string,
  maxByteCount: number,
): Promise<string> {
  if (!isLocalUri(uri)) {
    throw new Error(`uri must have the file or content scheme: ${uri}`);
  }
  const response = await fetch(uri);
  const blob = await response.blob();
  assertByteCount(blob.size, maxByteCount);

  // React Native's Blob has no text(). On iOS, invalid UTF-8 resolves a non-string.
  const text: unknown = await new Response(blob).text();
  if (typeof text !== 'string') {
    throw new FileEncodingError(`The content of ${uri} is not valid UTF-8`);
  }
  return text;
}
