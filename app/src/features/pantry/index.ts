import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createPantry<Deps extends Foundation>(_deps: Deps) {
  return {};
}
