import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isDayLoading } from '@/domain/daySummaries';
import type { Patient } from '@/domain/schemas';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StackScreen } from '@/shared/components/StackScreen';
import { UnavailableEntriesBanner } from '@/shared/components/UnavailableEntriesBanner';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useDaySummaries } from '@/shared/hooks/useDaySummaries';
import { useFormatter, useNow } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { Avatar } from '@/shared/primitives/Avatar';
import { Button } from '@/shared/primitives/Button';
import { Footnote } from '@/shared/primitives/Footnote';
import { Spinner } from '@/shared/primitives/Spinner';
import { layout } from '@/shared/theme/layout';

import { listReportFigures } from '../helpers/report';
import { useReportExport } from '../hooks/useReportExport';
import { DailyTotals } from './DailyTotals';

const DAY_COUNTS = [1, 7, 14, 30];

interface ReportOverviewProps {
  patient: Patient;
}

export function ReportOverview({ patient }: ReportOverviewProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const [dayCount, setDayCount] = useState(7);
  const days = useDaySummaries(patient, now, dayCount);
  const report = { patient, days, now };
  const { pendingFormat, errorMessage, savedMessage, exportReport } = useReportExport(report);
  const isLoading = days.some(isDayLoading);
  useAnnouncement(savedMessage);

  const footer = (
    <>
      {savedMessage !== null && <Footnote glyph="checkmark-circle" text={savedMessage} />}
      <View style={layout.wrappingRow}>
        <Button
          variant="tonal"
          glyph="download-outline"
          label={t('report.saveCsv')}
          isDisabled={isLoading}
          isBusy={pendingFormat === 'csv'}
          onPress={() => exportReport('csv')}
          style={styles.button}
        />
        <Button
          glyph="print-outline"
          label={t('common.print')}
          isDisabled={isLoading}
          isBusy={pendingFormat === 'print'}
          onPress={() => exportReport('print')}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <StackScreen title={t('report.title')} errorMessage={errorMessage} footer={footer}>
      <SegmentedControl
        label={t('report.range')}
        values={DAY_COUNTS}
        selectedValue={dayCount}
        getLabel={(count) => (count === 1 ? t('common.today') : t('report.dayCount', { count }))}
        onChange={setDayCount}
      />
      <UnavailableEntriesBanner partitions={days.flatMap((summary) => summary.failedPartitions)} />
      <RowGroup>
        <View style={[layout.row, styles.patient]}>
          <Avatar name={patient.name} />
          <AppText preset="heading" style={layout.fill}>
            {patient.name}
          </AppText>
          {isLoading && <Spinner />}
        </View>
        {listReportFigures(report, formatter).map(({ label, value, description }) => (
          <Row
            key={label}
            label={label}
            description={description}
            control={<AppText preset="bodyStrong">{isLoading ? '…' : value}</AppText>}
          />
        ))}
      </RowGroup>
      <Footnote glyph="lock-open-outline" text={t('report.privacy')} />
      {!isLoading && <DailyTotals days={days} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  patient: { padding: 14 },
});
