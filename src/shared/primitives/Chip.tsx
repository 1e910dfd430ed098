import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { layout } from '../theme/layout';
import { RADIUS, SPACE } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** The visible text, where it differs from label. */
  children?: ReactNode;
  glyph?: Glyph;
  trailingGlyph?: Glyph;
  /** Makes the chip a toggle. Without it, the chip is a button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  children,
  glyph,
  trailingGlyph,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'inverse' : 'default';
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {glyph && <Icon glyph={glyph} size={18} color={color} />}
        <AppText preset="control" color={color} style={layout.shrink}>
          {children ?? label}
        </AppText>
        {trailingGlyph && <Icon glyph={trailingGlyph} size={16} color="muted" />}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  touchArea: { flexShrink: 1, paddingVertical: SPACE.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.cardBackground,
  },
  selectedPill: { borderColor: palette.foreground, backgroundColor: palette.foreground },
}));
