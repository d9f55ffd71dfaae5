/** The largest file that import accepts, and so the largest that an export may write. */
export const MAX_FILE_SIZE_MB = 20;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1_000_000;
