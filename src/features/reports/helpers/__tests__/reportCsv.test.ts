import { buildEntry, buildPatient } from '@tests/factories';
import { buildFormatter, buildReport } from '@tests/reports';
import Papa from 'papaparse';

import { renderReportCsv } from '../reportCsv';

const zoe = buildPatient({ name: 'Zoë' });

function renderRows(report) {
  return Papa.parse(renderReportCsv(report, buildFormatter()), { header: true }).data;
}

it('writes one row per entry, in local time and in both units', () => {
  const entry = buildEntry(zoe, {
    amountMl: 118.294,
    offeredMl: 236.588,
    note: 'a, "b"\nc',
    loggedAt: '2027-01-09T01:05:00Z',
  });

  expect(renderRows(buildReport(zoe, [entry]))).toMatchObject([
    {
      Patient: 'Zoë',
      Date: '2027-01-08',
      Time: '20:05',
      'Offered (oz)': '8',
      'Taken (oz)': '4',
      'Taken (ml)': '118.29',
      Note: 'a, "b"\nc',
    },
  ]);
});

it('starts with a byte order mark', () => {
  expect(renderReportCsv(buildReport(zoe, []), buildFormatter())).toMatch(/^\uFEFFPatient,/);
});

it('uses semicolons where the decimal mark is a comma', () => {
  expect(renderReportCsv(buildReport(zoe, [buildEntry(zoe)]), buildFormatter('es-ES'))).toContain(
    ';6,76;200;',
  );
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])('keeps %j as text', (text) => {
  const report = buildReport({ ...zoe, name: text }, [
    buildEntry(zoe, { note: text, caregiverName: text }),
  ]);

  expect(renderRows(report)).toMatchObject([
    { Patient: `'${text}`, Note: `'${text}`, By: `'${text}` },
  ]);
});

it('adds a row for a day that could not be read', () => {
  expect(renderRows(buildReport(zoe, [], { status: 'unreadable' }))).toMatchObject([
    { Date: '2027-01-08', 'Taken (ml)': '', Note: "Some entries for this day couldn't be read" },
  ]);
});
