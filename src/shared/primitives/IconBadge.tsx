import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../hooks/useFontScale';
import { defineStyles } from '../theme/defineStyles';
import { RADIUS } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';

interface IconBadgeProps {
  glyph: Glyph;
  size?: number;
}

/** The icon on a tonal square that leads a row. */
export function IconBadge({ glyph, size = 38 }: IconBadgeProps): ReactElement | null {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;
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
