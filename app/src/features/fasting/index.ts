import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createFasting<Deps extends Foundation>(_deps: Deps) {
  return {};
}
