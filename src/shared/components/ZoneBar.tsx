import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { isOverLimit, ZONE_START_PERCENT, type Progress, type Tone } from '@/domain/progress';
import type { TargetType } from '@/domain/schemas';

import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { RADIUS } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

const BAR_HEIGHT = 10;
/** The track extends past the target, so that the segment above 100% is visible. */
const TRACK_END_PERCENT = 106;
const MIN_FILL_PERCENT = 3;
const TRACK_OPACITY = 0.22;

const { red, amber, green, aqua } = ZONE_START_PERCENT;
const TRACK_SEGMENTS: Record<TargetType, { tone: Tone; start: number; end: number }[]> = {
  goal: [
    { tone: 'red', start: red, end: amber },
    { tone: 'amber', start: amber, end: green },
    { tone: 'green', start: green, end: aqua },
    { tone: 'aqua', start: aqua, end: TRACK_END_PERCENT },
  ],
  limit: [
    { tone: 'neutral', start: 0, end: 100 },
    { tone: 'red', start: 100, end: TRACK_END_PERCENT },
  ],
};

/** Converts a percentage of the target to a percentage of the bar's width. */
function scaleToTrack(percent: number): number {
  return (percent / TRACK_END_PERCENT) * 100;
}

function getFillWidthPercent(progress: Progress): number {
  if (progress.tone === 'aqua' || isOverLimit(progress)) return 100;
  return scaleToTrack(Math.max(progress.percent, MIN_FILL_PERCENT));
}

interface ZoneBarProps {
  progress: Progress;
}

export function ZoneBar({ progress }: ZoneBarProps): ReactElement {
  const palette = usePalette();
  const segments = TRACK_SEGMENTS[progress.targetType];
  const fillWidthPercent = useAnimatedNumber(getFillWidthPercent(progress));
  const fillStyle = useAnimatedStyle(() => ({ width: `${fillWidthPercent.get()}%` }));

  return (
    <View style={styles.bar}>
      <Svg width="100%" height={BAR_HEIGHT}>
        {segments.map(({ tone, start, end }) => (
          <Rect
            key={tone}
            x={`${scaleToTrack(start)}%`}
            width={`${scaleToTrack(end - start)}%`}
            height={BAR_HEIGHT}
            fill={palette.tones[tone].solid}
            opacity={TRACK_OPACITY}
          />
        ))}
      </Svg>
      <Animated.View
        testID="zone-bar-fill"
        style={[styles.fill, { backgroundColor: palette.tones[progress.tone].solid }, fillStyle]}
      />
      <Svg width="100%" height={BAR_HEIGHT} style={StyleSheet.absoluteFill}>
        {segments.slice(1).map(({ tone, start }) => {
          const x = `${scaleToTrack(start)}%`;
          return (
            <Line
              key={tone}
              x1={x}
              x2={x}
              y2={BAR_HEIGHT}
              stroke={palette.cardBackground}
              strokeWidth={2}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, overflow: 'hidden', borderRadius: RADIUS.round },
  fill: { position: 'absolute', height: BAR_HEIGHT },
});
