import type { Foundation } from '@/runtime/foundation';

export type ConsentFeature = ReturnType<typeof createConsent>;

/** Raise it in a release that sends a new kind of data, and list that data on the consent sheet. */
const AI_CONSENT_VERSION = 2;
const NO_CONSENT = 0;

/** The user's permission to send data to the AI model. Every AI request requires it. */
export function createConsent({ settings }: Foundation) {
  // Version 1 was stored as a boolean.
  const setting = settings.define<number | boolean>('aiConsent', NO_CONSENT);
  const getAcceptedVersion = () => Number(setting.get());
  const isGranted = () => getAcceptedVersion() >= AI_CONSENT_VERSION;
  return {
    subscribe: setting.subscribe,
    isGranted,
    /** True if the user accepted only an earlier version. */
    isOutdated: () => getAcceptedVersion() !== NO_CONSENT && !isGranted(),
    grant: () => setting.set(AI_CONSENT_VERSION),
    revoke: () => setting.set(NO_CONSENT),
  };
}
