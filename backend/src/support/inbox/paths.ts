import { z } from 'zod';

export const INBOX_PATH = '/inbox';
export const REQUEST_CODE_PATH = `${INBOX_PATH}/code`;
export const SIGN_IN_PATH = `${INBOX_PATH}/sign-in`;
export const SIGN_OUT_PATH = `${INBOX_PATH}/sign-out`;

export const getThreadPath = (threadId: string) => `${INBOX_PATH}/threads/${threadId}`;

const threadFields = z.object({ threadId: z.uuid() });

/** Returns the `threadId` of route params or a form, or `undefined` unless it is a UUID. */
export const parseThreadId = (fields: unknown) => threadFields.safeParse(fields).data?.threadId;

/** Where sign-in leads. Forms carry a thread id, never a URL, so there is no open redirect. */
export const getReturnPath = (threadId?: string) =>
  threadId ? getThreadPath(threadId) : INBOX_PATH;
