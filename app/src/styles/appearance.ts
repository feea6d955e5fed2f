import type { Settings } from '@/db/settings';

export const appearances = ['system', 'light', 'dark'] as const;
export type AppearanceChoice = (typeof appearances)[number];

export const appearanceSetting = (settings: Settings) =>
  settings.define<AppearanceChoice>('appearance', 'system');
