import { t } from 'i18next';

import type { DaySummary } from '@/domain/daySummaries';
import { addRunningTotals } from '@/domain/entries';
import type { Entry, Patient } from '@/domain/schemas';
import type { Formatter } from '@/i18n/formatter';
import { formatCaregiverName } from '@/i18n/entryText';
import { html, type Markup } from '@/shared/print/markup';

const COLUMN_WIDTH_PERCENTS = [11.5, 7, 9.5, 9.5, 12, 26, 16.5, 8];

function renderColumnHeadings(): Markup {
  return html`<tr>
    <th>${t('entry.time')}</th>
    <th>${t('entry.fluid')}</th>
    <th class="number">${t('report.columns.offered')}</th>
    <th class="number">${t('report.columns.taken')}</th>
    <th class="number">${t('report.columns.runningTotal')}</th>
    <th class="note">${t('report.columns.note')}</th>
    <th>${t('report.columns.by')}</th>
    <th>${t('report.columns.edited')}</th>
  </tr>`;
}

function renderEntryRow(entry: Entry, runningTotalMl: number | null, formatter: Formatter): Markup {
  return html`<tr>
    <td>${formatter.formatTime(new Date(entry.loggedAt))}</td>
    <td>${t(`fluids.${entry.fluidType}`)}</td>
    <td class="number">${formatter.formatVolume(entry.offeredMl ?? entry.amountMl)}</td>
    <td class="number"><strong>${formatter.formatVolume(entry.amountMl)}</strong></td>
    <td class="number">
      ${runningTotalMl === null ? '–' : formatter.formatVolume(runningTotalMl)}
    </td>
    <td class="note">${entry.note}</td>
    <td>${formatCaregiverName(entry.caregiverName)}</td>
    <td>${entry.editedBy === null ? null : t('common.yes')}</td>
  </tr>`;
}

/** Returns one day's table. Its repeated header names the patient, which identifies every page. */
export function renderDayTable(
  patient: Patient,
  { day, entries, isComplete }: DaySummary,
  formatter: Formatter,
): Markup {
  const hasEntries = entries.length > 0;
  const rows = addRunningTotals(entries).map(({ entry, runningTotalMl }) =>
    renderEntryRow(entry, isComplete ? runningTotalMl : null, formatter),
  );
  if (!isComplete)
    rows.push(
      html`<tr>
        <td colspan="8"><strong>${t('report.unreadableDay')}</strong></td>
      </tr>`,
    );
  else if (!hasEntries)
    rows.push(
      html`<tr>
        <td colspan="8">${t('common.noEntries')}</td>
      </tr>`,
    );

  return html`<table class="unbroken">
    <colgroup>
      ${COLUMN_WIDTH_PERCENTS.map((percent) => html`<col style="width: ${percent}%" />`)}
    </colgroup>
    <thead>
      <tr class="day">
        <th colspan="5">${formatter.formatDate(day, 'full')}</th>
        <th colspan="3" class="number"><small>${patient.name}</small></th>
      </tr>
      ${hasEntries ? renderColumnHeadings() : null}
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}
