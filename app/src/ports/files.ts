export interface TextFile {
  name: string;
  mimeType: string;
  /** Each chunk is written before the next is requested. None may split a surrogate pair. */
  chunks: AsyncIterable<string> | Iterable<string>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Decodes UTF-8. Call once: the temporary copy is deleted when the iteration ends. */
  readChunks(): AsyncIterable<string>;
}

export interface Files {
  /** Returns the file at `uri` as a Blob that `fetch` can upload. */
  read(uri: string): Promise<Blob>;
  /** Deletes the temporary file at `uri`. A missing file is not an error. */
  discard(uri: string): Promise<void>;
  /** Deletes every photo and export copy in the cache directory. */
  clearTemporaryFiles(): Promise<void>;
  share(file: TextFile): Promise<void>;
  /** Opens the system file picker. Resolves to `null` if the user cancels. */
  pick(): Promise<PickedFile | null>;
}
