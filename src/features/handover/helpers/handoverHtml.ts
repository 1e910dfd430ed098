import { t } from 'i18next';

import type { Handover, PatientHandover } from '@/domain/handover';
import type { Formatter } from '@/i18n/formatter';
import { joinWithDots } from '@/i18n/listText';
import { html, type Markup } from '@/shared/print/markup';
import { formatPrintedTime, renderPrintDocument } from '@/shared/print/printDocument';

import { describeCaregivers, describeNotes, describeTodayStatus } from './handoverText';

function renderFigureCells(summary: PatientHandover, now: Date, formatter: Formatter): Markup {
  if (!summary.isComplete)
    return html`<td class="note" colspan="5">${t('handover.unreadable')}</td>`;
  return html`
    <td class="number"><strong>${formatter.formatVolume(summary.totalMl)}</strong></td>
    <td class="number">${summary.drinkCount}</td>
    <td class="number">${summary.declinedCount}</td>
    <td class="note">
      ${summary.lastSipAt ? formatter.formatRecentTime(summary.lastSipAt, now) : '–'}
    </td>
    <td>${summary.todayProgress && describeTodayStatus(summary.todayProgress, formatter)}</td>
  `;
}

/** The notes span the page in a row of their own, so that 12 patients fit on one page. */
function renderPatientRows(summary: PatientHandover, now: Date, formatter: Formatter): Markup {
  const caregivers = describeCaregivers(summary.caregiverNames);
  const details = joinWithDots([
    summary.patient.cardNote,
    caregivers && t('entry.by', { name: caregivers }),
    describeNotes(summary),
  ]);
  return html`<tbody class="unbroken">
    <tr class="lead">
      <td><strong>${summary.distinctName}</strong></td>
      ${renderFigureCells(summary, now, formatter)}
    </tr>
    <tr class="detail">
      <td colspan="6">${details}</td>
    </tr>
  </tbody>`;
}

export function renderHandoverHtml(handover: Handover, now: Date, formatter: Formatter): string {
  const body = html`<table>
    <thead>
      <tr>
        <th style="width: 25%">${t('entry.patient')}</th>
        <th class="number" style="width: 11%">${t('report.total')}</th>
        <th class="number" style="width: 10%">${t('report.columns.drinks')}</th>
        <th class="number" style="width: 11%">${t('report.columns.declined')}</th>
        <th class="note" style="width: 21%">${t('report.columns.lastSip')}</th>
        <th>${t('common.today')}</th>
      </tr>
    </thead>
    ${handover.patients.map((summary) => renderPatientRows(summary, now, formatter))}
  </table>`;
  const title = t('handover.since', { time: formatPrintedTime(handover.since, formatter) });
  return renderPrintDocument({ caption: t('handover.title'), title, body }, now, formatter);
}
