/** A `UserFile` that holds `content`, which is a string or bytes. */
export function createUserFile(name, content) {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    readBytes: async (maxSizeBytes) =>
      bytes.length > maxSizeBytes ? null : bytes,
  };
}

/** The picker is dismissed unless a test mocks its result. `launchFile` starts the app. */
export function createFakeFiles(launchFile) {
  const listeners = new Set();
  return {
    pickFile: jest.fn(async () => null),
    subscribeToOpenedFiles(listener) {
      listeners.add(listener);
      if (launchFile) listener(launchFile);
      return () => listeners.delete(listener);
    },
    openFile: (file) => listeners.forEach((listener) => listener(file)),
  };
}
