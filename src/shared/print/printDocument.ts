import { t } from 'i18next';

import type { Formatter } from '@/i18n/formatter';
import { PAGE_MARGIN_PT } from '@/services/platform/pageMargin';

import { html, type Markup } from './markup';

// Greyscale only and no page size, so that it suits any printer, A4 and Letter.
const STYLES = html`<style>
  @page {
    margin: ${PAGE_MARGIN_PT}pt;
  }
  body {
    margin: 0;
    font:
      9.5pt/1.3 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: #000;
    font-variant-numeric: tabular-nums;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    gap: 16pt;
    padding-bottom: 7pt;
    border-bottom: 1.5pt solid #000;
  }
  header aside {
    flex: none;
    text-align: right;
  }
  h1 {
    margin: 0;
    font-size: 18pt;
    overflow-wrap: anywhere;
  }
  h2 {
    margin: 12pt 0 2pt;
    font-size: 11pt;
    break-after: avoid;
  }
  p,
  dd {
    margin: 0;
  }
  dl {
    display: flex;
    justify-content: space-between;
    gap: 16pt;
    margin: 9pt 0;
  }
  dd strong {
    font-size: 11pt;
  }
  dt,
  small,
  .muted {
    color: #444;
    font-size: 8.5pt;
    font-weight: normal;
  }
  svg {
    display: block;
    width: 100%;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  thead {
    display: table-header-group;
  }
  tr,
  .unbroken {
    break-inside: avoid;
  }
  th,
  td {
    box-sizing: border-box;
    padding: 2.5pt 4pt;
    text-align: left;
    vertical-align: top;
    overflow-wrap: anywhere;
    border-bottom: 0.5pt solid #bbb;
  }
  thead th {
    font-size: 8.5pt;
    vertical-align: bottom;
    border-bottom: 0.75pt solid #000;
  }
  thead .day th {
    padding-top: 13pt;
    font-size: 11pt;
    border-bottom: none;
  }
  .dense td {
    padding-top: 1pt;
    padding-bottom: 1pt;
    font-size: 9pt;
  }
  .number {
    text-align: right;
  }
  .note {
    padding-left: 12pt;
  }
  .lead td {
    padding-top: 4pt;
    padding-bottom: 0;
    border-bottom: none;
  }
  .detail td {
    padding-top: 1pt;
    font-size: 8.5pt;
  }
</style>`;

interface PrintDocument {
  /** The kind of document, shown above its title. */
  caption: string;
  title: string;
  body: Markup;
}

export function formatPrintedTime(instant: Date, formatter: Formatter): string {
  return `${formatter.formatDate(instant, 'monthDayYear')}, ${formatter.formatTime(instant)}`;
}

/** Returns a complete HTML page. Its content security policy forbids loading any resource. */
export function renderPrintDocument(
  { caption, title, body }: PrintDocument,
  now: Date,
  formatter: Formatter,
): string {
  return html`<!doctype html>
    <html lang="${formatter.locale}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${caption}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <div>
            <p>${caption}</p>
            <h1>${title}</h1>
          </div>
          <aside class="muted">
            <p>${t('report.printedAt', { time: formatPrintedTime(now, formatter) })}</p>
            <p>${t('common.medicalNotice')}</p>
          </aside>
        </header>
        ${body}
      </body>
    </html>`.html;
}
