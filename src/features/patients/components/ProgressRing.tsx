import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/domain/progress';
import { formatPercent } from '@/i18n/progressText';
import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { useFontScale } from '@/shared/hooks/useFontScale';
import { AppText } from '@/shared/primitives/AppText';
import { FONT_FAMILIES } from '@/shared/theme/tokens';
import { usePalette } from '@/shared/theme/usePalette';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CIRCLE = { cx: 27, cy: 27, r: 24.5, strokeWidth: 4.5 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const BASE_DIAMETER = 58;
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
  const diameter = BASE_DIAMETER * useFontScale();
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
      <AppText preset="captionStrong" style={styles.label}>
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
