/** The file exceeds the `maxByteCount` passed to `readText`. */
export class FileTooLargeError extends Error {
  name = 'FileTooLargeError';
}

/** The file's bytes are not valid UTF-8. */
export class FileEncodingError extends Error {
  name = 'FileEncodingError';
}
