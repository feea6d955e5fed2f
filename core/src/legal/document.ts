export type LegalDocumentName = 'terms' | 'privacy';

export interface LegalDocument {
  title: string;
  /** The gist, in a sentence or two. */
  summary: string;
  sections: { id: string; heading: string; paragraphs: string[] }[];
}
