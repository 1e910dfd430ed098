import { t } from 'i18next';

import { calculateAxisMaximumMl } from '@/domain/daySummaries';
import type { Formatter } from '@/i18n/formatter';
import { html, type Markup } from '@/shared/print/markup';

import type { Report } from './report';

const VIEW_WIDTH = 700;
const VIEW_HEIGHT = 140;
/** The space to its right holds the target's label. */
const PLOT_WIDTH = 600;
const PLOT_HEIGHT = 120;
const MAX_BAR_WIDTH = 48;
const BAR_WIDTH_RATIO = 0.7;

/** Returns a greyscale SVG bar chart with a dashed line at the target. */
export function renderReportChart({ patient, days }: Report, formatter: Formatter): Markup {
  const axisMaximumMl = calculateAxisMaximumMl(days, patient.targetMl);
  const columnWidth = PLOT_WIDTH / days.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const labelStyle = days.length > 7 ? 'dayOfMonth' : 'weekdayMonthDay';
  const targetY = PLOT_HEIGHT * (1 - patient.targetMl / axisMaximumMl);
  const targetLabel = t(`chart.${patient.targetType}`, {
    amount: formatter.formatVolume(patient.targetMl),
  });

  const columns = days.map(({ day, progress }, index) => {
    const centerX = columnWidth * (index + 0.5);
    const barHeight = (PLOT_HEIGHT * (progress?.totalMl ?? 0)) / axisMaximumMl;
    const bar = progress
      ? html`<rect
          x="${centerX - barWidth / 2}"
          y="${PLOT_HEIGHT - barHeight}"
          width="${barWidth}"
          height="${barHeight}"
          fill="#999"
        />`
      : html`<text x="${centerX}" y="${PLOT_HEIGHT - 5}">?</text>`;
    return html`${bar}<text x="${centerX}" y="${VIEW_HEIGHT - 5}"
        >${formatter.formatDate(day, labelStyle)}</text
      >`;
  });

  return html`<svg viewBox="0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}" font-size="11">
    <g text-anchor="middle">${columns}</g>
    <path d="M0 ${PLOT_HEIGHT}H${PLOT_WIDTH}" stroke="#000" />
    <path d="M0 ${targetY}H${PLOT_WIDTH}" stroke="#000" stroke-dasharray="6 4" />
    <text x="${PLOT_WIDTH + 6}" y="${targetY + 4}">${targetLabel}</text>
  </svg>`;
}
