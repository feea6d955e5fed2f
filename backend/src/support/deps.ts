export type SupportDeps = object; // SLOT

export const supportDepsFrom = (_env: Record<string, string | undefined>): SupportDeps => ({});
