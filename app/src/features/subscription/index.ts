import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createSubscription<Deps extends Foundation>(_deps: Deps) {
  return {};
}
