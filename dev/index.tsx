import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Adapters } from '@/services/adapters';
import { createDeviceAdapters } from '@/services/adapters/deviceAdapters';

import { getDevApiUrl } from './apiUrl';
import { prepareBrowserPreview } from './browserPreview';
import { fakeBrowserSignIn } from './fakes/browserSignIn';
import { FakeDateTimePicker } from './fakes/dateTimePicker';
import { fakeFiles } from './fakes/files';
import { createFakeNotifications } from './fakes/notifications';
import { fakeTokenStorage } from './fakes/tokenStorage';

const apiUrl = getDevApiUrl();

const phoneAdapters: Adapters = {
  ...createDeviceAdapters(apiUrl),
  notifications: createFakeNotifications(apiUrl),
};

const browserAdapters: Adapters = {
  ...phoneAdapters,
  tokenStorage: fakeTokenStorage,
  browserSignIn: fakeBrowserSignIn,
  DateTimePicker: FakeDateTimePicker,
  files: fakeFiles,
};

const isBrowser = Platform.OS === 'web';
if (isBrowser) {
  prepareBrowserPreview();
}

registerRootComponent(() => <App adapters={isBrowser ? browserAdapters : phoneAdapters} />);
