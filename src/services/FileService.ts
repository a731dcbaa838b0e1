/** A file that the user picked, or opened from another app. */
export type IncomingFile = {
  /** Null when the platform supplies no name. */
  name: string | null;
  /**
   * Reads the file as UTF-8. Rejects with `FileTooLargeError` above
   * `maxByteCount`, with `FileEncodingError` when the platform cannot decode
   * it, and with any other error when it cannot be read.
   */
  readText(maxByteCount: number): Promise<string>;
};

/**
 * `baseName` is a sanitized file name without an extension. The share calls
 * resolve when the user cancels, and reject when the file cannot be written.
 * On iOS they may never settle, so no busy state may depend on them.
 */
export interface FileService {
  /** Resolves null when the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  /**
   * Reports each file that another app opens in this one, including, once, the
   * file that launched it. Returns the function that unsubscribes.
   */
  subscribeToOpenedFiles(listener: (file: IncomingFile) => void): () => void;
  shareDealFile(file: {baseName: string; text: string}): Promise<void>;
  /** Calls `onRendered` after rendering, before the share sheet opens. */
  sharePdf(report: {
    baseName: string;
    html: string;
    onRendered: () => void;
  }): Promise<void>;
}
