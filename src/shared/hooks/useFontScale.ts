import { useWindowDimensions } from 'react-native';

import { useRuntime } from '../providers/RuntimeContext';
import { MAX_FONT_SCALE } from '../theme/tokens';

/** From this scale, decorations beside text give up their space. */
const LARGE_TEXT_SCALE = 1.5;

export function useFontScale(): number {
  // A change of the system font scale is reported as a change of the window's dimensions.
  useWindowDimensions();
  return Math.min(useRuntime().platform.getFontScale(), MAX_FONT_SCALE);
}

export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}
