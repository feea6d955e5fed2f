import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createWeight<Deps extends Foundation>(_deps: Deps) {
  return {};
}
