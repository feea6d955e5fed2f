import type { Files } from '@/ports/files';

const DOWNLOAD_GRACE_MS = 60_000;

async function* readChunks(file: File) {
  const reader = file.stream().pipeThrough(new TextDecoderStream()).getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) yield chunk.value;
}

export const browserFiles: Files = {
  read: async (uri) => (await fetch(uri)).blob(),
  discard: async (uri) => URL.revokeObjectURL(uri),
  // The browser revokes object URLs on unload.
  clearTemporaryFiles: async () => undefined,

  async share({ name, mimeType, chunks }) {
    const parts: Blob[] = [];
    for await (const chunk of chunks) parts.push(new Blob([chunk]));
    const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readChunks: () => readChunks(file) } : null);
      };
      input.click();
    }),
};
