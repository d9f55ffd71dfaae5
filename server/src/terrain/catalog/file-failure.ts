export interface FileFailure {
  readonly path: string;
  readonly cause: string;
}

export function createFileFailure(path: string, error: unknown): FileFailure {
  return {
    path,
    cause: error instanceof Error ? error.message : String(error),
  };
}
