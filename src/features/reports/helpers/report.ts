import { t } from 'i18next';

import { calculateDailyAverage, type DaySummary } from '@/domain/daySummaries';
import type { Patient } from '@/domain/schemas';
import { shiftDay } from '@/domain/time';
import type { Formatter } from '@/i18n/formatter';
import { describeAverageBasis } from '@/i18n/progressText';

/** One patient's days up to and including today. The screen, printout and CSV all render this. */
export interface Report {
  patient: Patient;
  days: DaySummary[];
  now: Date;
}

interface ReportFigure {
  label: string;
  value: string;
  description?: string;
}

function formatReportDates({ days, now }: Report, formatter: Formatter): string {
  const lastDate = formatter.formatDate(now, 'monthDayYear');
  if (days.length === 1) return lastDate;

  const firstDay = shiftDay(now, 1 - days.length);
  const firstStyle = firstDay.getFullYear() === now.getFullYear() ? 'monthDay' : 'monthDayYear';
  return `${formatter.formatDate(firstDay, firstStyle)} – ${lastDate}`;
}

/** Returns a day's total, or the reason that it has none. */
export function describeDayTotal({ progress, entries }: DaySummary, formatter: Formatter): string {
  if (progress === null) return t('common.unavailable');
  return entries.length === 0 ? t('common.noEntries') : formatter.formatVolume(progress.totalMl);
}

function getIntakeFigure({ days, now }: Report, formatter: Formatter): ReportFigure {
  const [firstDay] = days;
  if (firstDay && days.length === 1) {
    return { label: t('report.totalTaken'), value: describeDayTotal(firstDay, formatter) };
  }
  const average = calculateDailyAverage(days, now);
  return {
    label: t('chart.average'),
    value: average ? formatter.formatVolume(average.averageMl) : '–',
    description: describeAverageBasis(average),
  };
}

export function listReportFigures(report: Report, formatter: Formatter): ReportFigure[] {
  const { patient, days } = report;
  const entryCount = days.flatMap((summary) => summary.entries).length;
  return [
    { label: t('report.dates'), value: formatReportDates(report, formatter) },
    { label: t(`report.${patient.targetType}`), value: formatter.formatVolume(patient.targetMl) },
    getIntakeFigure(report, formatter),
    { label: t('report.entries'), value: formatter.formatNumber(entryCount) },
  ];
}
