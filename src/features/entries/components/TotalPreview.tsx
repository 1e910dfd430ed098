import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { summarizeDay } from '@/domain/daySummaries';
import { calculateTotalMl } from '@/domain/entries';
import { calculateProgress } from '@/domain/progress';
import type { Patient } from '@/domain/schemas';
import { describeBalance, describeTarget } from '@/i18n/progressText';
import { PercentBadge } from '@/shared/components/PercentBadge';
import { UnavailableEntriesBanner } from '@/shared/components/UnavailableEntriesBanner';
import { ZoneBar } from '@/shared/components/ZoneBar';
import { useFormatter, useNow, usePatientLog } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { layout } from '@/shared/theme/layout';
import { SPACE } from '@/shared/theme/tokens';

interface TotalPreviewProps {
  patient: Patient;
  /** The entry being logged. It is already stored while the sheet closes, and must count once. */
  entryId: string;
  day: Date;
  amountMl: number;
}

/** The day's total as it will be once amountMl is logged. */
export function TotalPreview({ patient, entryId, day, amountMl }: TotalPreviewProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isToday = isSameDay(day, useNow());
  const summary = summarizeDay(usePatientLog(patient), day);
  if (!summary.isComplete)
    return <UnavailableEntriesBanner partitions={summary.failedPartitions} />;

  const otherEntries = summary.entries.filter((entry) => entry.id !== entryId);
  const progress = calculateProgress(
    patient,
    calculateTotalMl(otherEntries) + amountMl,
    formatter.unit,
  );
  return (
    <View accessible style={styles.preview}>
      <View style={layout.splitRow}>
        <AppText preset="secondary" color="muted" style={layout.fill}>
          {t(isToday ? 'drink.preview' : 'drink.previewYesterday')}{' '}
          <AppText preset="label" isInline>
            {formatter.formatAmount(progress.totalMl)}
          </AppText>
          {` / ${describeTarget(progress, formatter)}`}
        </AppText>
        <PercentBadge progress={progress} />
      </View>
      <ZoneBar progress={progress} />
      {progress.targetType === 'limit' && (
        <AppText preset="label" color={progress.tone}>
          {describeBalance(progress, formatter)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACE.sm },
});
