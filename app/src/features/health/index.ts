import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createHealth<Deps extends Foundation>(_deps: Deps) {
  return {};
}
