import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Services } from '@/services';

/** The services whose real versions also work in a browser. */
export const basics = {
  storage: AsyncStorage,
  newId: randomUUID,
  now: () => Date.now(),
  network: {
    async isOnline() {
      const { isConnected, isInternetReachable } = await getNetworkStateAsync();
      return isConnected !== false && isInternetReachable !== false;
    },
    onChange(listener) {
      const subscription = addNetworkStateListener(listener);
      return () => subscription.remove();
    },
  },
} satisfies Partial<Services>;
