import type { Adapters } from '.';
import { deviceBrowserSignIn } from './browserSignIn';
import { DeviceDateTimePicker } from './dateTimePicker';
import { deviceFiles } from './files';
import { deviceNotifications } from './notifications';
import { deviceTokenStorage } from './tokenStorage';

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    tokenStorage: deviceTokenStorage,
    browserSignIn: deviceBrowserSignIn,
    notifications: deviceNotifications,
    DateTimePicker: DeviceDateTimePicker,
    files: deviceFiles,
  };
}
