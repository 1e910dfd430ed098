import { buildEntry, buildPatient } from '@tests/factories';
import { buildFormatter, buildReport } from '@tests/reports';

import { renderReportHtml } from '../reportHtml';

const rosa = buildPatient();

function renderReportText(report) {
  return renderReportHtml(report, buildFormatter()).replace(/(<[^>]+>|\s)+/g, ' ');
}

it('escapes names and notes', () => {
  const text = '<b>Zoë & "Jo"</b>';
  const report = buildReport({ ...rosa, name: text }, [
    buildEntry(rosa, { note: text, caregiverName: text }),
  ]);

  const html = renderReportHtml(report, buildFormatter());

  expect(html).toContain('&lt;b&gt;Zoë &amp; &quot;Jo&quot;&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

it('lists time, drink, offered, taken, running total, note, caregiver and edit mark', () => {
  const entries = [
    buildEntry(rosa),
    buildEntry(rosa, { amountMl: 120, offeredMl: 240, note: 'via straw', editedBy: 'Lee' }),
  ];

  expect(renderReportText(buildReport(rosa, entries))).toContain(
    '09:00 Water 240 ml 120 ml 320 ml via straw Sam Yes',
  );
});

it('prints "No entries" and not 0 for a day without entries', () => {
  expect(renderReportText(buildReport(rosa, [], { dayCount: 2 }))).toContain(
    'Thu, Jan 7 No entries',
  );
});

it('reports a day that could not be read', () => {
  expect(renderReportText(buildReport(rosa, [], { dayCount: 2, status: 'invalid' }))).toContain(
    'Thu, Jan 7 Unavailable',
  );
});

it.each([
  ['goal', 'Current daily target 1,000 ml'],
  ['limit', 'Current daily limit 1,000 ml'],
])('labels a %s as the current one', (targetType, expectedText) => {
  expect(renderReportText(buildReport({ ...rosa, targetType }, []))).toContain(expectedText);
});

it('carries the notice', () => {
  expect(renderReportText(buildReport(rosa, []))).toContain('This is a log, not a medical device.');
});
