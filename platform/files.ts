import { Share } from 'react-native';
import type { Files } from '@/services';

export const files: Files = {
  async shareText(message) {
    await Share.share({ message });
  },
};
