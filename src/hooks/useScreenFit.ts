import { useWindowDimensions } from 'react-native';
import { growth, size } from '@/theme';

const SHORT_SCREEN = 700;
const NARROW_SCREEN = 360;

/** What a layout needs to know about the room it has and the size of the rower's text. */
export function useScreenFit() {
  const window = useWindowDimensions();
  const width = Math.min(window.width, size.column);
  const textScale = Math.min(window.fontScale, growth.full);
  return {
    width,
    textScale,
    short: window.height < SHORT_SCREEN,
    narrow: width < NARROW_SCREEN,
    largeText: textScale > growth.tight,
  };
}
