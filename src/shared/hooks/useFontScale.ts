import { useWindowDimensions } from 'react-native';

import { useRuntime } from '../providers/RuntimeContext';
import { MAX_FONT_SCALE } from '../theme/tokens';

export function useFontScale(): number {
  // A change of the system font scale is reported as a change of the window's dimensions.
  useWindowDimensions();
  return Math.min(useRuntime().platform.getFontScale(), MAX_FONT_SCALE);
}

/** Returns the window's width in proportion to its text: 390 points at 200% count as 195. */
export function useScaledWindowWidth(): number {
  return useWindowDimensions().width / useFontScale();
}
