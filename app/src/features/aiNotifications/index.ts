import type { Foundation } from '@/runtime/foundation';

// SLOT
export function createAiNotifications<Deps extends Foundation>(_deps: Deps) {
  return {};
}
