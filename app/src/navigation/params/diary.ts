export type DiaryParams = Record<never, never>; // SLOT
