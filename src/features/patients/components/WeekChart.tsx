import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { calculateAxisMaximumMl, type DaySummary } from '@/domain/daySummaries';
import { SPACE } from '@/shared/theme/tokens';

import { DayBar, PLOT_HEIGHT } from './DayBar';
import { TARGET_LINE_HEIGHT, TargetLine } from './TargetLine';

/** At these window widths, all seven bars fit only without the side margins. */
const FULL_WIDTH_RANGE = { minimum: 360, maximum: 386 };

interface WeekChartProps {
  days: DaySummary[];
  targetMl: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function WeekChart({
  days,
  targetMl,
  selectedIndex,
  onSelect,
}: WeekChartProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const needsFullWidth = width >= FULL_WIDTH_RANGE.minimum && width < FULL_WIDTH_RANGE.maximum;
  const axisMaximumMl = calculateAxisMaximumMl(days, targetMl);
  const targetY = PLOT_HEIGHT * (1 - targetMl / axisMaximumMl);

  return (
    // Seven touch targets do not fit on the narrowest phones or with enlarged text. The chart then
    // scrolls, starting at the latest day.
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={!needsFullWidth && styles.inset}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" style={styles.bars}>
        {days.map((summary, index) => (
          <DayBar
            key={summary.day.getTime()}
            summary={summary}
            axisMaximumMl={axisMaximumMl}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
        <View
          testID="chart-target"
          style={[styles.targetLine, { top: targetY - TARGET_LINE_HEIGHT / 2 }]}
        >
          <TargetLine width="100%" />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACE.sm },
  content: { flexGrow: 1, paddingBottom: SPACE.md },
  bars: { flexGrow: 1, flexDirection: 'row' },
  targetLine: { position: 'absolute', left: 6, right: 6, pointerEvents: 'none' },
});
