/** A picked file that yields `text` in chunks of `chunkLength` characters. */
export const createPickedFile = (text: string, chunkLength = Infinity) => ({
  sizeBytes: text.length,
  async *readChunks() {
    for (let start = 0; start < text.length; start += chunkLength) {
      yield text.slice(start, start + chunkLength);
    }
  },
});

export const parseText = ({ backup }, text: string, chunkLength?: number) =>
  backup.parseImportFile(createPickedFile(text, chunkLength));

export const previewText = async (runtime, text: string) =>
  runtime.backup.previewImport((await parseText(runtime, text)).source);

export const importText = async (runtime, text: string, choices = {}) =>
  runtime.backup.applyImport((await parseText(runtime, text)).source, choices);
