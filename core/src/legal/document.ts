export const legalDocumentNames = ['terms', 'privacy'] as const;
export type LegalDocumentName = (typeof legalDocumentNames)[number];

export interface LegalDocument {
  title: string;
  updated: string;
  /** One or two sentences, shown before the sections. */
  summary: string;
  sections: { id: string; heading: string; paragraphs: string[] }[];
}
