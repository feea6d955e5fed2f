import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createFoods<Deps extends Foundation>(_deps: Deps) {
  return {};
}
