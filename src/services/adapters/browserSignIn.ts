import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

export type BrowserSignIn = {
  getRedirectUri: () => string;
  /** Resolves with the redirect URL, or with null when the browser closes without one. */
  openAuthorizationPage: (url: string, redirectUri: string) => Promise<string | null>;
  /** Reports the URL that launched the app and each later one. Returns the unsubscribe function. */
  addUrlListener: (listener: (url: string) => void) => () => void;
};

export const deviceBrowserSignIn: BrowserSignIn = {
  getRedirectUri: () => Linking.createURL('auth/callback'),

  async openAuthorizationPage(url, redirectUri) {
    // The server never reuses a browser session, and an ephemeral one skips the iOS consent alert.
    const result = await WebBrowser.openAuthSessionAsync(url, redirectUri, {
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },

  addUrlListener(listener) {
    const initialUrl = Linking.getLinkingURL();
    if (initialUrl) listener(initialUrl);
    const subscription = Linking.addEventListener('url', (event) => listener(event.url));
    return () => subscription.remove();
  },
};
