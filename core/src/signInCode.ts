export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

/** Removes the spaces and hyphens that a typed or pasted code may contain. */
export const normalizeCode = (text: string) => text.replace(/[\s-]/g, '');
