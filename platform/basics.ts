import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Services } from '@/services';

const isOnline = ({ isConnected, isInternetReachable }: NetworkState) =>
  isConnected !== false && isInternetReachable !== false;

/** The services whose real versions also work in a browser. */
export const basics = {
  storage: AsyncStorage,
  newId: randomUUID,
  now: () => Date.now(),
  network: {
    isOnline: () => getNetworkStateAsync().then(isOnline),
    onChange(listener) {
      // Android also reports changes that leave the phone as online as it was.
      let before: boolean | undefined;
      const subscription = addNetworkStateListener((state) => {
        if (isOnline(state) !== before) listener();
        before = isOnline(state);
      });
      return () => subscription.remove();
    },
  },
} satisfies Partial<Services>;
