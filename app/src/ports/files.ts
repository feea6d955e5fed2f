export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  text(): Promise<string>;
}

export interface Files {
  /** A local file as a multipart part. */
  read(uri: string): Promise<Blob>;
  /** Removes a temporary file. One that is already gone is no error. */
  discard(uri: string): Promise<void>;
  /** Removes whatever photos a closed app left in its cache. */
  discardLeftoverPhotos(): Promise<void>;
  share(file: TextFile): Promise<void>;
  /** Lets the user choose a file; `null` if they back out. */
  pick(): Promise<PickedFile | null>;
}
