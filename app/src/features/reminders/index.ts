import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createReminders<Deps extends Foundation>(_deps: Deps) {
  return {};
}
