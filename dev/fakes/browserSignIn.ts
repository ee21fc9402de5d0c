import type { BrowserSignIn } from '@/services/adapters/browserSignIn';

/** Signs in by leaving the preview's page, so the app finishes from its launch URL. */
export const fakeBrowserSignIn: BrowserSignIn = {
  getRedirectUri: () => `${window.location.origin}/`,

  async openAuthorizationPage(url) {
    window.location.assign(url);
    return null;
  },

  addUrlListener(listener) {
    const launchUrl = window.location.href;
    window.history.replaceState(null, '', window.location.pathname);
    listener(launchUrl);
    return () => {};
  },
};
