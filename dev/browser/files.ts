import type { Files } from '@hourwick/core/ports';

let lastExport = '';

/** Export is a download, and import is the browser's file chooser. */
export const files: Files = {
  async share({ name, type, parts }) {
    await files.clearCache();
    lastExport = URL.createObjectURL(new Blob([...parts], { type }));
    Object.assign(document.createElement('a'), { href: lastExport, download: name }).click();
  },

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        if (!file) return resolve(null);
        const bytes = async () => new Uint8Array(await file.arrayBuffer());
        resolve({ name: file.name, size: file.size, bytes, release: () => undefined });
      };
      document.body.append(input);
      input.click();
    }),

  clearCache: async () => URL.revokeObjectURL(lastExport),
};
