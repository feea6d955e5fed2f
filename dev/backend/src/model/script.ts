import type { Language } from '@mesura/core/language';

/** A Chat Completions request, as the scripted model reads it off the wire. */
export interface ScriptedRequest {
  /** The name of the JSON schema that the reply must follow, if there is one. */
  schemaName?: string;
  system: string;
  turns: { role: 'user' | 'assistant'; text: string }[];
  photos?: Buffer[];
}

/** The text of the reply, or `undefined` for a request that belongs to another script. */
export type Script = (request: ScriptedRequest) => Promise<string | undefined> | string | undefined;

export const readPromptLanguage = ({ system }: ScriptedRequest): Language =>
  system.includes('in Spanish') ? 'es' : 'en';
