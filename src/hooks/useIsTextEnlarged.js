import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_FONT_SCALE = 1.3;

/** Returns whether the system's text size needs a layout with fewer columns. */
export const useIsTextEnlarged = () => {
  const { fontScale } = useWindowDimensions();
  return fontScale > MAX_COMPACT_FONT_SCALE;
};
