import { type ComponentType, createContext, use } from 'react';

import type { BrowserSignIn } from './browserSignIn';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Files } from './files';
import type { Notifications } from './notifications';
import type { TokenStorage } from './tokenStorage';

/** Everything that differs between environments. The entry point supplies it. */
export interface Adapters {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  browserSignIn: BrowserSignIn;
  notifications: Notifications;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: Files;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters must be called inside an AdaptersContext provider.');
  }
  return adapters;
}
