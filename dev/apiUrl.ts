import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8000';
const API_URL_STORAGE_KEY = 'counterdesk.dev.apiUrl';

/**
 * The API runs on the host that serves the bundle. In a browser, a value in localStorage overrides
 * that, so that one bundler can serve several API processes.
 */
export function getDevApiUrl(): string {
  if (Platform.OS === 'web') {
    return localStorage.getItem(API_URL_STORAGE_KEY) ?? `http://${location.hostname}:${API_PORT}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${API_PORT}`;
}
