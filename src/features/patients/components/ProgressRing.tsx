import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/domain/progress';
import { formatPercent } from '@/i18n/phrases';
import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { AppText } from '@/shared/primitives/AppText';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/shared/theme/tokens';
import { usePalette } from '@/shared/theme/usePalette';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CIRCLE = { cx: 27, cy: 27, r: 24.5, strokeWidth: 4.5 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
/** The ring is sized from its label, so that it grows with the font scale. */
const DIAMETER_PER_LINE_HEIGHT = 3.2;
const BASE_LINE_HEIGHT = TYPOGRAPHY.captionStrong.lineHeight;
const MIN_ARC_PERCENT = 1;

interface ProgressRingProps {
  /** Null when today's total is unavailable. */
  percent: number | null;
  tone: Tone;
}

export const ProgressRing = memo(function ProgressRing({
  percent,
  tone,
}: ProgressRingProps): ReactElement {
  const palette = usePalette();
  const [lineHeight, setLineHeight] = useState(BASE_LINE_HEIGHT);
  const diameter = lineHeight * DIAMETER_PER_LINE_HEIGHT;
  const arcPercent = useAnimatedNumber(Math.min(Math.max(percent ?? 0, MIN_ARC_PERCENT), 100));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - arcPercent.get() / 100),
  }));

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg width={diameter} height={diameter} viewBox="0 0 54 54" style={styles.drawing}>
        <Circle {...CIRCLE} fill={palette.cardBackground} stroke={palette.divider} />
        <AnimatedCircle
          {...CIRCLE}
          fill="none"
          stroke={palette.tones[tone].solid}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
      </Svg>
      <AppText
        preset="captionStrong"
        numberOfLines={1}

        onLayout={({ nativeEvent }) =>
          setLineHeight(Math.max(BASE_LINE_HEIGHT, Math.round(nativeEvent.layout.height)))
        }
        style={styles.label}
      >
        {percent === null ? '–' : formatPercent(percent)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  label: { fontFamily: FONT_FAMILIES.bold },
});
