import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createSupport<Deps extends Foundation>(_deps: Deps) {
  return {};
}
