import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createConsent<Deps extends Foundation>(_deps: Deps) {
  return {};
}
