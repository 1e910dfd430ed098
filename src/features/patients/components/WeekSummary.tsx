import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateDailyAverage, isDayLoading, type DaySummary } from '@/domain/daySummaries';
import type { Patient } from '@/domain/schemas';
import { shiftDay } from '@/domain/time';
import { joinWithDots } from '@/i18n/listText';
import { describeAverageBasis } from '@/i18n/progressText';
import { VolumeText } from '@/shared/components/VolumeText';
import { useFormatter, useNow } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { IconButton } from '@/shared/primitives/IconButton';
import { layout } from '@/shared/theme/layout';
import { SPACE } from '@/shared/theme/tokens';

import { TargetLine } from './TargetLine';

interface WeekSummaryProps {
  patient: Patient;
  days: DaySummary[];
  lastDay: Date;
  /** The number of weeks before the current one. */
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

/** The chart's average, legend and paging buttons. */
export function WeekSummary({
  patient,
  days,
  lastDay,
  pageIndex,
  onPageChange,
}: WeekSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const isLoading = days.some(isDayLoading);
  const average = isLoading ? null : calculateDailyAverage(days, now);
  const dateRange = formatter.formatDateRange(shiftDay(lastDay, 1 - days.length), lastDay, now);

  return (
    <View style={styles.container}>
      <View style={layout.splitRow}>
        <View style={styles.average}>
          <AppText preset="secondary" color="muted">
            {joinWithDots([t('chart.average'), dateRange])}
          </AppText>
          {average ? (
            <VolumeText preset="figure" amountMl={average.averageMl} />
          ) : (
            <AppText preset="figure" color="muted">
              –
            </AppText>
          )}
        </View>
        <View style={styles.pager}>
          <IconButton
            label={t('chart.previousWeek')}
            glyph="chevron-back"
            onPress={() => onPageChange(pageIndex + 1)}
          />
          <IconButton
            label={t('chart.nextWeek')}
            glyph="chevron-forward"
            isDisabled={pageIndex === 0}
            onPress={() => onPageChange(pageIndex - 1)}
          />
        </View>
      </View>
      <View style={layout.splitRow}>
        <AppText preset="secondary" color="muted">
          {isLoading ? t('common.loading') : describeAverageBasis(average)}
        </AppText>
        <View style={styles.legend}>
          <TargetLine width={20} />
          <AppText preset="secondary" color="muted" style={layout.shrink}>
            {t(`chart.${patient.targetType}`, { amount: formatter.formatAmount(patient.targetMl) })}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs, padding: 14, paddingBottom: SPACE.sm },
  average: { flex: 1 },
  pager: { flexDirection: 'row' },
  legend: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
});
