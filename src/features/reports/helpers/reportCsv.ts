import { t } from 'i18next';
import Papa from 'papaparse';

import type { DaySummary } from '@/domain/daySummaries';
import { addRunningTotals } from '@/domain/entries';
import { UNITS, type Patient } from '@/domain/schemas';
import { formatIsoDate, formatTimeOfDay } from '@/domain/time';
import { convertFromMl } from '@/domain/volume';
import type { Formatter } from '@/i18n/formatter';
import { formatCaregiverName } from '@/i18n/entryText';

import type { Report } from './report';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function listHeadings(): string[] {
  const volumeHeadings = [
    t('report.columns.offered'),
    t('report.columns.taken'),
    t('report.columns.runningTotal'),
  ];
  return [
    t('entry.patient'),
    t('entry.date'),
    t('entry.time'),
    t('entry.fluid'),
    ...volumeHeadings.flatMap((heading) => UNITS.map((unit) => `${heading} (${unit})`)),
    t('report.columns.note'),
    t('report.columns.by'),
    t('report.columns.editedBy'),
    t('report.columns.editedAt'),
  ];
}

function formatLocalTimestamp(timestamp: string): string {
  const instant = new Date(timestamp);
  return `${formatIsoDate(instant)} ${formatTimeOfDay(instant)}`;
}

function listDayRows(
  patient: Patient,
  { day, entries, isComplete }: DaySummary,
  numberFormat: Intl.NumberFormat,
): string[][] {
  function formatVolumeCells(amountsMl: (number | null)[]): string[] {
    return amountsMl.flatMap((amountMl) =>
      UNITS.map((unit) =>
        amountMl === null ? '' : numberFormat.format(convertFromMl(amountMl, unit)),
      ),
    );
  }

  const date = formatIsoDate(day);
  const rows = addRunningTotals(entries).map(({ entry, runningTotalMl }) => [
    patient.name,
    date,
    formatTimeOfDay(new Date(entry.loggedAt)),
    t(`fluids.${entry.fluidType}`),
    ...formatVolumeCells([
      entry.offeredMl ?? entry.amountMl,
      entry.amountMl,
      isComplete ? runningTotalMl : null,
    ]),
    entry.note,
    formatCaregiverName(entry.caregiverName),
    entry.editedBy === null ? '' : formatCaregiverName(entry.editedBy),
    entry.editedAt === null ? '' : formatLocalTimestamp(entry.editedAt),
  ]);
  if (isComplete) return rows;

  const emptyVolumes = formatVolumeCells([null, null, null]);
  return [
    ...rows,
    [patient.name, date, '', '', ...emptyVolumes, t('report.unreadableDay'), '', '', ''],
  ];
}

/** Returns one row per entry, plus one row for each day that could not be read completely. */
export function renderReportCsv({ patient, days }: Report, { locale }: Formatter): string {
  // Two decimals, so that summing a column does not accumulate display rounding.
  const numberFormat = new Intl.NumberFormat(locale, {
    useGrouping: false,
    maximumFractionDigits: 2,
  });
  // Excel expects semicolons in locales whose decimal mark is a comma.
  const delimiter = numberFormat.format(0.5).includes(',') ? ';' : ',';
  const rows = days.flatMap((summary) => listDayRows(patient, summary, numberFormat));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([listHeadings(), ...rows], { delimiter, escapeFormulae: FORMULA_PATTERN })
  );
}
