import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DaySummary } from '@/domain/daySummaries';
import { PercentBadge } from '@/shared/components/PercentBadge';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { useFormatter, useNow } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { layout } from '@/shared/theme/layout';

import { describeDayTotal } from '../helpers/report';

interface DailyTotalsProps {
  days: DaySummary[];
}

export function DailyTotals({ days }: DailyTotalsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();

  function renderTotal(summary: DaySummary): ReactElement {
    const total = describeDayTotal(summary, formatter);
    if (summary.progress === null || summary.entries.length === 0)
      return <AppText color="muted">{total}</AppText>;
    return (
      <View style={[layout.splitRow, layout.shrink]}>
        <AppText preset="bodyStrong">{total}</AppText>
        <View style={styles.badge}>
          <PercentBadge progress={summary.progress} />
        </View>
      </View>
    );
  }

  return (
    <RowGroup title={t('report.dailyTotals')}>
      {[...days].reverse().map((summary) => (
        <Row
          key={summary.day.getTime()}
          label={formatter.formatRelativeDay(summary.day, now)}
          control={renderTotal(summary)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // Keeps the totals in one column beside two-digit and three-digit percents.
  badge: { minWidth: 62, alignItems: 'flex-end' },
});
