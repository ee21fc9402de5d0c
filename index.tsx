import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceAdapters } from '@/services/adapters/deviceAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the bundle is built.');
}

const adapters = createDeviceAdapters(apiUrl);

registerRootComponent(() => <App adapters={adapters} />);
