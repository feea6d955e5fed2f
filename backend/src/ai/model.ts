import { AI_TIMEOUT, AI_UNAVAILABLE, AI_UNUSABLE } from '@mesura/core/contract/problem';
import { HttpError } from '../http/HttpError';

export interface ModelRequest {
  /** Describe a JSON reply's shape here too: some servers never show the model the schema. */
  system: string;
  turns: { role: 'user' | 'assistant'; text: string }[];
  /** JPEGs, shown with the last turn. */
  photos?: Buffer[];
  /** A strict JSON Schema: every field required, and no others allowed. */
  schema?: { name: string; json: Record<string, unknown> };
  maxTokens: number;
}

/** Receives each piece of the reply as the model writes it, inline reasoning included. */
export type TextListener = (delta: string) => void;

export interface Model {
  /**
   * The whole text of the reply, without reasoning. Rejects with a `ModelError`. An abort is a
   * cancellation if `signal.reason` is a `ClientDisconnectedError`, and otherwise a timeout.
   * `onText` is never called if the provider cannot stream.
   */
  complete(request: ModelRequest, signal: AbortSignal, onText?: TextListener): Promise<string>;
}

/** The model, with the call's deadline already applied. */
export type Ask = (request: ModelRequest, onText?: TextListener) => Promise<string>;

// A provider's own 401 or 429 is never passed on: the app would sign out or open the Paywall.
const failures = {
  unusable: [502, AI_UNUSABLE, 'The AI gave no usable answer.'],
  refusal: [502, AI_UNUSABLE, 'The AI declined to answer.'],
  unavailable: [503, AI_UNAVAILABLE, 'The AI is not available right now.'],
  timeout: [504, AI_TIMEOUT, 'The AI took too long.'],
  // The client has closed its connection, so it never receives this status.
  cancelled: [499, 'cancelled', 'The request was cancelled.'],
} as const;

export class ModelError extends HttpError {
  constructor(
    readonly kind: keyof typeof failures,
    cause?: unknown,
  ) {
    const [status, code, message] = failures[kind];
    super(status, code, message, {}, { cause });
  }
}
