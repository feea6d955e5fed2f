import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createScan<Deps extends Foundation>(_deps: Deps) {
  return {};
}
