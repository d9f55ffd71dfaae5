import type { UserFile, UserFiles } from '@/core/services/user-files';

function createUserFile(file: File): UserFile {
  return {
    name: file.name,
    readBytes: async (maxSizeBytes) =>
      file.size > maxSizeBytes
        ? null
        : new Uint8Array(await file.arrayBuffer()),
  };
}

/** Dropping a file on the page stands in for "Open with Ridgelink". */
export const browserFiles: UserFiles = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? createUserFile(file) : null);
      };
      input.click();
    }),

  subscribeToOpenedFiles(listener) {
    const allowDrop = (event: DragEvent) => event.preventDefault();
    const reportDrop = (event: DragEvent) => {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) listener(createUserFile(file));
    };
    window.addEventListener('dragover', allowDrop);
    window.addEventListener('drop', reportDrop);
    return () => {
      window.removeEventListener('dragover', allowDrop);
      window.removeEventListener('drop', reportDrop);
    };
  },
};
