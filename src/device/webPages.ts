import { getNetworkStateAsync, isAirplaneModeEnabledAsync } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { WebPages } from '../services/types';

// The check can take five seconds on iOS.
const NETWORK_CHECK_LIMIT_MS = 1000;

export const webPages: WebPages = {
  looksOffline() {
    // Without the INTERNET permission, Android's network state can always say offline.
    if (Platform.OS === 'android') return isAirplaneModeEnabledAsync();

    return Promise.race([
      getNetworkStateAsync().then(({ isConnected }) => isConnected === false),
      new Promise<boolean>((resolve) => setTimeout(() => resolve(false), NETWORK_CHECK_LIMIT_MS)),
    ]);
  },

  async open(url) {
    await openBrowserAsync(url);
  },
};
