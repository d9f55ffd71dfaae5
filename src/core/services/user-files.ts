/** A file that the user chose, or sent from another app. */
export interface UserFile {
  /** Null if the sending app does not reveal it. */
  readonly name: string | null;
  /**
   * Reads the file, once. Resolves to null, without loading it, if it is larger than
   * `maxSizeBytes`. A failure rejects.
   */
  readonly readBytes: (maxSizeBytes: number) => Promise<Uint8Array | null>;
}

export interface UserFiles {
  /** Shows the system's file picker. A dismissal resolves to null; a failure rejects. */
  readonly pickFile: () => Promise<UserFile | null>;
  /**
   * Reports each file that another app opens with this one, including the file that launched
   * it. Returns the unsubscribe function.
   */
  readonly subscribeToOpenedFiles: (
    listener: (file: UserFile) => void
  ) => () => void;
}

/** Whether a URL that the system delivers is a file's address, and not a link to a route. */
export function isFileUrl(url: string): boolean {
  return /^(?:content|file):/.test(url);
}
