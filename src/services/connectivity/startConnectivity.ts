import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { appStateChanged, onlineStatusChanged } from '@/store/slices/connectionSlice';
import type { AppThunk } from '@/store/types';

import { HEALTH_PATH, probeRequested } from './connectivityListeners';

/** Follows the network and the app state. Returns the function that stops it. */
export const startConnectivity =
  (): AppThunk<() => void> =>
  (dispatch, _getState, { apiUrl }) => {
    // The default reachability URL is a third party's.
    NetInfo.configure({
      reachabilityUrl: apiUrl + HEALTH_PATH,
      reachabilityMethod: 'GET',
      reachabilityTest: async (response) => response.ok,
      useNativeReachability: false,
    });

    // On Android `isInternetReachable` mixes in the system's verdict on the public internet,
    // so a change only triggers a probe.
    const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) dispatch(onlineStatusChanged({ isOnline: false }));
      dispatch(probeRequested());
    });

    // iOS is 'inactive' under a system dialog or the notification shade, which is still foreground.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      dispatch(appStateChanged({ isForeground: appState !== 'background' }));
      dispatch(probeRequested());
    });

    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  };
