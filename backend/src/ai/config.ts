import { getConfig } from '@mesura/core/contract/config';
import type { Context } from '../context';
import type { ModelSettings } from '../settings';

const PRIVATE_HOST =
  /^[^.]+$|\.(local|internal)$|^(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+$/;

/** Who receives what users send to the AI; `null` when it stays on the operator's own network. */
export function aiProviderOf({ providerName, baseUrl }: ModelSettings): string | null {
  const { hostname } = new URL(baseUrl);
  return providerName ?? (PRIVATE_HOST.test(hostname) ? null : hostname);
}

export function serveConfig({ serve, settings: { model } }: Context) {
  const config = { scanTimeoutMs: model.scanTimeoutMs, aiProvider: aiProviderOf(model) };
  serve(getConfig, async () => config);
}
