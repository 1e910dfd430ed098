import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useScaledWindowWidth } from '../hooks/useFontScale';
import { defineStyles } from '../theme/defineStyles';
import { RADIUS } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';

/** Below this scaled width, the text beside the badge needs its space. */
const MIN_WINDOW_WIDTH = 325;

interface IconBadgeProps {
  glyph: Glyph;
  size?: number;
}

/** The icon on a tonal square that leads a row. */
export function IconBadge({ glyph, size = 38 }: IconBadgeProps): ReactElement | null {
  const styles = useStyles();
  const windowWidth = useScaledWindowWidth();
  if (windowWidth < MIN_WINDOW_WIDTH) return null;
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon glyph={glyph} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: palette.controlBackground,
  },
}));
