import type { SecureStorage } from '@/ports/secureStorage';
import type { System } from '@/ports/system';

export const browserSecureStorage: SecureStorage = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};

export const browserSystem: System = {
  openSettings: async () =>
    alert(
      "On a phone this opens Mesura's page in the system settings. Here, use the dev panel or the browser's site settings.",
    ),
};
