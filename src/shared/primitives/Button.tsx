import type { ReactElement } from 'react';

import { defineStyles } from '../theme/defineStyles';
import type { ColorName } from '../theme/resolveColor';
import { RADIUS, SPACE } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outlined' | 'text' | 'destructive';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'inverse',
  tonal: 'default',
  outlined: 'default',
  text: 'default',
  destructive: 'red',
};

interface ButtonProps extends Pick<TouchableProps, 'label' | 'style' | 'accessibilityHint'> {
  variant?: ButtonVariant;
  glyph?: Glyph;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function Button({
  variant = 'primary',
  glyph,
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && glyph && <Icon glyph={glyph} color={color} />}
      <AppText preset="button" color={color} style={styles.label}>
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  primary: { backgroundColor: palette.foreground, paddingHorizontal: SPACE.xl },
  tonal: { backgroundColor: palette.controlBackground },
  outlined: {
    backgroundColor: palette.cardBackground,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  text: {},
  destructive: { backgroundColor: palette.tones.red.tint },
  label: { flexShrink: 1, textAlign: 'center' },
}));
