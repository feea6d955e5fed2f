import type { Foundation } from '@/runtime/foundation';

export type ConsentFeature = ReturnType<typeof createConsent>;

/** The user's permission to send data to the AI model. Every AI request requires it. */
export function createConsent({ settings }: Foundation) {
  const setting = settings.define('aiConsent', false);
  return {
    setting,
    isGranted: setting.get,
    grant: () => setting.set(true),
    revoke: () => setting.set(false),
  };
}
