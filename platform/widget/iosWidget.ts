import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';
import type { Widget } from '@/services';

export const iosWidget: Widget = {
  steps: [
    'Touch and hold the Home Screen until the apps jiggle.',
    'Tap Edit, then Add Widget, and find Per500.',
    'Choose a size and tap Add Widget.',
  ],
  async show(snapshot) {
    new ExtensionStorage(Constants.expoConfig?.extra?.appGroup).set(
      'snapshot',
      JSON.stringify(snapshot),
    );
    ExtensionStorage.reloadWidget();
  },
};
