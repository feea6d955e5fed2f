import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createCoach<Deps extends Foundation>(_deps: Deps) {
  return {};
}
