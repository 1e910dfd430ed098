import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { isDayLoading, type DaySummary } from '@/domain/daySummaries';
import { joinWithCommas } from '@/i18n/listText';
import { describeBalance, describeProgress, describeZone } from '@/i18n/progressText';
import { useFormatter } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { Touchable } from '@/shared/primitives/Touchable';
import { defineStyles } from '@/shared/theme/defineStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/shared/theme/tokens';
import { usePalette } from '@/shared/theme/usePalette';

export const PLOT_HEIGHT = 140;
const BAR_WIDTH = 26;
const EMPTY_BAR_HEIGHT = 3;
const BAR_RADIUS = 7;

interface DayBarProps {
  summary: DaySummary;
  axisMaximumMl: number;
  isSelected: boolean;
  onPress: () => void;
}

export function DayBar({ summary, axisMaximumMl, isSelected, onPress }: DayBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const formatter = useFormatter();
  const { day, progress } = summary;
  const isLoading = isDayLoading(summary);
  const barHeight = Math.max(
    EMPTY_BAR_HEIGHT,
    (PLOT_HEIGHT * (progress?.totalMl ?? 0)) / axisMaximumMl,
  );
  const statusLabels = progress
    ? [
        describeProgress(progress, formatter),
        describeZone(progress) ?? describeBalance(progress, formatter),
      ]
    : [t(isLoading ? 'common.loading' : 'common.unavailable')];
  const placeholder = isLoading ? '…' : '?';

  return (
    <Touchable
      role="radio"
      label={joinWithCommas([
        formatter.formatDate(day, 'longWeekday'),
        formatter.formatDate(day, 'monthDay'),
        ...statusLabels,
      ])}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selectedColumn]}
    >
      <Svg width={BAR_WIDTH} height={PLOT_HEIGHT}>
        {progress && (
          <Rect
            testID="chart-bar"
            y={PLOT_HEIGHT - barHeight}
            width={BAR_WIDTH}
            height={barHeight}
            rx={Math.min(BAR_RADIUS, barHeight / 2)}
            fill={palette.tones[progress.tone].solid}
          />
        )}
      </Svg>
      <AppText preset="captionStrong" style={styles.weekday}>
        {formatter.formatDate(day, 'weekday')}
      </AppText>
      <AppText preset="caption" color="muted" style={styles.total}>
        {progress ? formatter.formatAmount(progress.totalMl) : placeholder}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  column: {
    flexGrow: 1,
    alignItems: 'center',
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  selectedColumn: { backgroundColor: palette.controlBackground },
  weekday: { paddingTop: 6, paddingHorizontal: SPACE.xs },
  total: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.xs, textAlign: 'center' },
}));
