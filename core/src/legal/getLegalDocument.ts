import type { Language } from '../language';
import type { LegalDocument, LegalDocumentName } from './document';
import { privacy } from './privacy';
import { terms } from './terms';

/** The app and the backend's public pages render the same text. */
export const getLegalDocument = (name: LegalDocumentName, language: Language): LegalDocument =>
  ({ terms, privacy })[name][language];
