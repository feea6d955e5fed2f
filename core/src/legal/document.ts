import type { Language } from '../language';
import { privacy } from './privacy';
import { terms } from './terms';

export const legalDocumentNames = ['terms', 'privacy'] as const;
export type LegalDocumentName = (typeof legalDocumentNames)[number];

export interface LegalDocument {
  title: string;
  updated: string;
  /** One or two sentences, shown before the sections. */
  summary: string;
  sections: { id: string; heading: string; paragraphs: string[] }[];
}

/** The app and the backend's public pages render the same text. */
export const getLegalDocument = (name: LegalDocumentName, language: Language): LegalDocument =>
  ({ terms, privacy })[name][language];
