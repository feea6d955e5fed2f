import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createAccount<Deps extends Foundation>(_deps: Deps) {
  return {};
}
