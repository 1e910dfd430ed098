import { screen } from '@testing-library/react-native';
import { buildEntry, buildEntryOnDate, buildPatient } from '@tests/factories';
import { getButton, listEntryLabels, pressButton, pressControl } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

const rosa = buildPatient();
const walter = buildPatient({ name: 'Walter' });

function openDetail(entries) {
  return renderApp({ patients: [rosa, walter], entries, url: `/patients/${rosa.id}` });
}

it("lists only this patient's entries of today", async () => {
  await openDetail([
    buildEntry(rosa),
    buildEntry(walter),
    buildEntryOnDate(rosa, '2027-01-07', 50),
  ]);

  expect(listEntryLabels()).toEqual(['9:00 AM, Water, 200 ml, by Sam']);
});

it("lists a day's entries when its bar is pressed", async () => {
  await openDetail([buildEntry(rosa), buildEntryOnDate(rosa, '2027-01-07', 50)]);

  await pressControl('radio', 'Thursday, Jan 7, 50 / 1,000 ml, 5%, Red zone');

  expect(listEntryLabels()).toEqual(['12:00 PM, Water, 50 ml, by Sam']);
});

it('opens an entry from a week that is loaded on demand', async () => {
  await openDetail([buildEntryOnDate(rosa, '2026-12-25', 70)]);

  await pressButton('Previous week');
  await pressButton('Previous week');
  await pressButton(/70 ml/);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('70');
});

it('cannot page past the current week', async () => {
  await openDetail([]);

  expect(getButton('Next week')).toBeDisabled();
});

it('says which days the average covers', async () => {
  await openDetail([
    buildEntryOnDate(rosa, '2027-01-05', 1000),
    buildEntryOnDate(rosa, '2027-01-07', 2000),
  ]);

  expect(screen.getByText('1,500 ml')).toBeVisible();
  expect(screen.getByText('Over 2 past days with entries')).toBeVisible();
});
