import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createDiary<Deps extends Foundation>(_deps: Deps) {
  return {};
}
