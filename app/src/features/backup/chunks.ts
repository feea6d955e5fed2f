const CHUNK_LENGTH = 256 * 1024;
const MAX_BMP_CODE_POINT = 0xffff;

export function* splitIntoChunks(text: string, chunkLength = CHUNK_LENGTH) {
  let start = 0;
  while (start < text.length) {
    let end = start + chunkLength;
    // Half of a surrogate pair cannot be encoded as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > MAX_BMP_CODE_POINT) end += 1;
    yield text.slice(start, end);
    start = end;
  }
}

export async function joinChunks(chunks: AsyncIterable<string>) {
  let text = '';
  for await (const chunk of chunks) text += chunk;
  return text;
}
