import { createPrivateKey, X509Certificate } from 'node:crypto';
import type { StoreName } from '@mesura/core/subscription/plans';
import { z } from 'zod';
import { createAppStoreVerifier } from '../adapters/appStore';
import { createGooglePlayVerifier } from '../adapters/googlePlay';
import { parseServiceAccount } from '../adapters/googlePlay/client';
import { defineFileSetting, parseEnv, type Env } from '../settings';
import type { StoreVerifier } from './storeVerifier';

export interface SubscriptionDeps {
  /** Receipts from a store without a verifier get a 503. */
  verifiers: Partial<Record<StoreName, StoreVerifier>>;
}

const appStoreEnv = z.object({
  APP_STORE_APP_ID: z.coerce.number('expected the numeric Apple ID of the app').int(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: defineFileSetting('a .p8 private key', createPrivateKey),
  APP_STORE_ROOT_CA_FILE: defineFileSetting('a certificate', (bytes) => new X509Certificate(bytes)),
});

const googlePlayEnv = z.object({
  GOOGLE_PLAY_KEY_FILE: defineFileSetting('a service account key', parseServiceAccount).optional(),
});

function configureAppStore(env: Env) {
  const isConfigured = Object.keys(appStoreEnv.shape).some((name) => env[name]?.trim());
  if (!isConfigured) return undefined;
  const settings = parseEnv(appStoreEnv, env);
  return createAppStoreVerifier({
    appAppleId: settings.APP_STORE_APP_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_KEY_FILE,
    rootCertificate: settings.APP_STORE_ROOT_CA_FILE.raw,
    checkRevocation: true,
    productionUrl: 'https://api.storekit.apple.com',
    sandboxUrl: 'https://api.storekit-sandbox.apple.com',
  });
}

function configureGooglePlay(env: Env) {
  const serviceAccount = parseEnv(googlePlayEnv, env).GOOGLE_PLAY_KEY_FILE;
  if (!serviceAccount) return undefined;
  return createGooglePlayVerifier({
    serviceAccount,
    apiUrl: 'https://androidpublisher.googleapis.com',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    now: () => new Date(),
  });
}

export const createSubscriptionDeps = (env: Env): SubscriptionDeps => ({
  verifiers: { app_store: configureAppStore(env), google_play: configureGooglePlay(env) },
});
