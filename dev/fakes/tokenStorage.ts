import type { TokenStorage } from '@/services/adapters/tokenStorage';

const KEY_PREFIX = 'counterdesk.dev.keychain.';

/** A browser has no keychain, so the preview keeps its tokens in localStorage. */
export const fakeTokenStorage: TokenStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
