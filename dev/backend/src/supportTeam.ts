import type { SupportDeps } from '@mesura/backend/support/deps';

export const devSupport: SupportDeps = {}; // SLOT
