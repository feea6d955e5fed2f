export const INBOX_PATH = '/inbox';
export const REQUEST_CODE_PATH = `${INBOX_PATH}/code`;
export const SIGN_IN_PATH = `${INBOX_PATH}/sign-in`;
export const SIGN_OUT_PATH = `${INBOX_PATH}/sign-out`;

export const getThreadPath = (threadId: string) => `${INBOX_PATH}/threads/${threadId}`;
