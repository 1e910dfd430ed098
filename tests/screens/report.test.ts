import { screen } from '@testing-library/react-native';
import { buildEntry, buildEntryOnDate, buildPatient, NOW } from '@tests/factories';
import { pressButton, pressControl } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

import { formatIsoDate, shiftDay } from '@/domain/time';

const rosa = buildPatient();
const walter = buildPatient({ name: 'Walter' });

function openReport(options) {
  const dates = Array.from({ length: 30 }, (_, index) => formatIsoDate(shiftDay(NOW, -index)));
  const entries = dates.flatMap((date) => [
    buildEntryOnDate(rosa, date, 100),
    buildEntryOnDate(walter, date, 777),
  ]);
  return renderApp({
    patients: [rosa, walter],
    entries,
    url: `/patients/${rosa.id}/report`,
    ...options,
  });
}

it.each([
  ['Today', 1],
  ['7 days', 7],
  ['30 days', 30],
])('prints exactly the days of the range "%s"', async (range, expectedDayCount) => {
  const { printHtml } = await openReport();

  await pressControl('radio', range);
  await pressButton('Print');

  expect(printHtml.mock.calls[0][0].match(/12:00\sPM/g)).toHaveLength(expectedDayCount);
});

it('prints nothing about another patient', async () => {
  const { printHtml } = await openReport();

  await pressButton('Print');

  expect(printHtml.mock.calls[0][0]).not.toMatch(/Walter|777 ml/);
});

it('shows the same total on the card, chart, printout and CSV', async () => {
  const entries = [180, 60, 240, 50].map((amountMl) => buildEntry(rosa, { amountMl }));
  const { printHtml, savedFiles } = await openReport({ entries, url: `/patients/${rosa.id}` });

  await pressButton('Fluid chart');
  await pressButton('Print');
  await pressButton('Save CSV');
  await pressButton('Back');

  expect(screen.getByLabelText('530 / 1,000 ml, 53%')).toBeVisible();
  expect(screen.getByLabelText(/^Friday, Jan 8, 530 \//)).toBeVisible();
  expect(printHtml.mock.calls[0][0]).toContain('<strong>530 ml</strong>');
  expect(savedFiles[0].content).toMatch(/,530,,Sam,,$/);
});

it('names the saved file without path characters', async () => {
  await openReport({ patients: [{ ...rosa, name: '../Zoë "Jo"' }] });

  await pressButton('Save CSV');

  expect(screen.getByText('Saved carafe-Zoë-Jo-2027-01-08.csv')).toBeVisible();
});

it('shows no error when the directory picker is cancelled', async () => {
  const { files } = await openReport();
  files.pickDirectory.mockResolvedValue(null);

  await pressButton('Save CSV');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('reports a print dialog that fails to open', async () => {
  const { printHtml } = await openReport();
  printHtml.mockRejectedValue(new Error('Simulated failure'));

  await pressButton('Print');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't open the print dialog, try again");
});
