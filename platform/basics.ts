import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '@/services';

/** The services whose real versions also work in a browser. */
export const basics = {
  storage: AsyncStorage,
  newId: randomUUID,
  now: () => Date.now(),
} satisfies Partial<Services>;
