import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';

import type { DaySummary } from '@/domain/daySummaries';
import { countDrinks } from '@/domain/entries';
import type { Formatter } from '@/i18n/formatter';
import { joinWithDots } from '@/i18n/listText';
import { describeComparison } from '@/i18n/progressText';
import { html, type Markup } from '@/shared/print/markup';
import { renderPrintDocument } from '@/shared/print/printDocument';

import { describeDayTotal, listReportFigures, type Report } from './report';
import { renderReportChart } from './reportChartHtml';
import { renderDayTable } from './reportDayHtml';

function renderTotalRow(summary: DaySummary, now: Date, formatter: Formatter): Markup {
  const { day, entries, progress } = summary;
  const hasFigures = progress !== null && entries.length > 0;
  const { drinkCount, declinedCount } = countDrinks(entries);
  return html`<tr>
    <td>
      ${formatter.formatDate(day, 'weekdayMonthDay')}
      ${isSameDay(day, now) ? html`<small>(${t('report.soFar')})</small>` : null}
    </td>
    <td class="number">
      ${hasFigures ? html`<strong>${describeDayTotal(summary, formatter)}</strong>` : describeDayTotal(summary, formatter)}
    </td>
    <td class="number">${hasFigures ? describeComparison(progress, formatter) : null}</td>
    <td class="number">${hasFigures ? drinkCount : null}</td>
    <td class="number">${hasFigures ? declinedCount : null}</td>
  </tr>`;
}

function renderDailyTotals({ patient, days, now }: Report, formatter: Formatter): Markup {
  return html`<h2>${t('report.dailyTotals')}</h2>
    <table class="dense">
      <thead>
        <tr>
          <th style="width: 26%">${t('entry.date')}</th>
          <th class="number">${t('report.total')}</th>
          <th class="number" style="width: 26%">${t(`report.comparison.${patient.targetType}`)}</th>
          <th class="number">${t('report.columns.drinks')}</th>
          <th class="number">${t('report.columns.declined')}</th>
        </tr>
      </thead>
      <tbody>
        ${days.map((summary) => renderTotalRow(summary, now, formatter))}
      </tbody>
    </table>`;
}

export function renderReportHtml(report: Report, formatter: Formatter): string {
  const { patient, days, now } = report;
  const figures = listReportFigures(report, formatter).map(
    ({ label, value, description = '' }) =>
      html`<div>
        <dt>${label}</dt>
        <dd><strong>${value}</strong></dd>
        <dd><small>${description}</small></dd>
      </div>`,
  );
  const body = html`<dl>${figures}</dl>
    ${renderReportChart(report, formatter)} ${renderDailyTotals(report, formatter)}
    ${days.map((summary) => renderDayTable(patient, summary, formatter))}`;
  const caption = joinWithDots([
    t('report.title'),
    patient.age === null ? null : t('patients.age', { age: patient.age }),
  ]);
  return renderPrintDocument({ caption, title: patient.name, body }, now, formatter);
}
