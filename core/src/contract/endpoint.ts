import type { z } from 'zod';

/** One HTTP route, as the backend serves it, the app calls it and the API page describes it. */
export interface Endpoint<
  Input extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  summary: string;
  /** `optional` routes act on a token when one is sent, and need none. */
  auth: 'required' | 'optional' | 'none';
  /** The query of a GET or DELETE, the JSON body of a POST, or the text fields beside `file`. */
  input: Input;
  /** Makes the body multipart. `field` may repeat `maxCount` times, which defaults to 1. */
  file?: { field: string; maxBytes: number; maxCount?: number };
  reply: Reply;
  /** The data of an `item` event. With it, a client that accepts an event stream gets one. */
  streamItem?: z.ZodType;
}

export const defineEndpoint = <const Definition extends Endpoint>(definition: Definition) =>
  definition;

export const TIME_ZONE_HEADER = 'x-time-zone';
export const TRACE_ID_HEADER = 'x-trace-id';
export const EVENT_STREAM_TYPE = 'text/event-stream';

/** A stream is any number of `item` events, then one `reply` or `error`. */
export type StreamEventName = 'item' | 'reply' | 'error';
