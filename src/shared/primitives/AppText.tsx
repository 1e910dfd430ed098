import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { resolveColor, type ColorName } from '../theme/resolveColor';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface AppTextProps extends TextProps {
  preset?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  /** For text nested in another AppText, whose line height it then keeps. */
  isInline?: boolean;
}

export function AppText({
  preset = 'body',
  color = 'default',
  isInline = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const { lineHeight, ...font } = TYPOGRAPHY[preset];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        font,
        !isInline && { lineHeight },
        { color: resolveColor(palette, color) },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], letterSpacing: 0, maxWidth: '100%' },
});
