import type { Files } from '@/ports/files';

const DOWNLOAD_GRACE_MS = 60_000;

export const browserFiles: Files = {
  read: async (uri) => (await fetch(uri)).blob(),
  discard: async (uri) => URL.revokeObjectURL(uri),
  // The browser revokes object URLs on unload.
  clearTemporaryFiles: async () => undefined,

  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, text: () => file.text() } : null);
      };
      input.click();
    }),
};
