import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDayLoading, type DaySummary } from '@/domain/daySummaries';
import { sortNewestFirst } from '@/domain/entries';
import { formatEntryCount } from '@/i18n/entryText';
import { EntryRow } from '@/shared/components/EntryRow';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { UnavailableEntriesBanner } from '@/shared/components/UnavailableEntriesBanner';
import { useFormatter, useNow } from '@/shared/hooks/useStoreState';
import { Spinner } from '@/shared/primitives/Spinner';

interface DayEntriesProps {
  summary: DaySummary;
}

export function DayEntries({ summary }: DayEntriesProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { day, entries, isComplete, failedPartitions } = summary;
  const isToday = isSameDay(day, now);

  return (
    <>
      <RowGroup
        title={formatter.formatRelativeDay(day, now)}
        detail={isComplete ? formatEntryCount(entries.length, formatter) : undefined}
      >
        {sortNewestFirst(entries).map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {isComplete && entries.length === 0 && (
          <Row
            glyph="water-outline"
            label={t('common.noEntries')}
            description={t(isToday ? 'chart.emptyToday' : 'chart.emptyDay')}
          />
        )}
        {isDayLoading(summary) && <Row label={t('common.loading')} trailing={<Spinner />} />}
        {failedPartitions.length > 0 && <Row glyph="help" label={t('report.unreadableDay')} />}
      </RowGroup>
      {/* The card above already reports today's failure. */}
      {!isToday && <UnavailableEntriesBanner partitions={failedPartitions} />}
    </>
  );
}
