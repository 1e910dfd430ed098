import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { RADIUS } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  glyph: Glyph;
  variant?: 'primary' | 'tonal' | 'plain';
  /** The diameter of the drawn circle. The touch area is never below the minimum. */
  size?: number;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  label,
  glyph,
  variant = 'tonal',
  size = 44,
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} disabled={isDisabled} onPress={onPress} style={styles.touchArea}>
      <View style={[styles.circle, styles[variant], { width: size, height: size }]}>
        <Icon glyph={glyph} size={24} color={variant === 'primary' ? 'inverse' : 'default'} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  touchArea: { alignItems: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  primary: { backgroundColor: palette.foreground },
  tonal: { backgroundColor: palette.controlBackground },
  plain: {},
}));
