import { fireEvent, screen } from '@testing-library/react-native';
import { buildEntry, buildPatient, buildTimestamp } from '@tests/factories';
import { listEntryLabels, pressControl, pressSwipeDelete } from '@tests/interactions';
import { advanceTime, renderApp } from '@tests/renderApp';
import { failNextWrite } from '@tests/storage';

const rosa = buildPatient();
const walter = buildPatient({ name: 'Walter' });

function openToday(entries, options) {
  return renderApp({ patients: [rosa, walter], entries, url: '/today', ...options });
}

it('shows the empty state when the only entry is from before midnight', async () => {
  await openToday([buildEntry(rosa, { loggedAt: buildTimestamp('23:59', '2027-01-07') })]);

  expect(screen.getByText('Nothing logged today')).toBeVisible();
});

it('filters by patient', async () => {
  await openToday([buildEntry(rosa), buildEntry(walter)]);

  await pressControl('checkbox', 'Walter');

  expect(listEntryLabels()).toEqual(['9:00 AM, Walter, Water, 200 ml, by Sam']);
});

it('names a filtered patient who has no entries', async () => {
  await openToday([buildEntry(rosa)]);

  await pressControl('checkbox', 'Walter');

  expect(screen.getByText('There are no entries for Walter since midnight.')).toBeVisible();
});

it('shows the amount taken of the amount offered', async () => {
  await openToday([buildEntry(rosa, { amountMl: 120, offeredMl: 240 })]);

  expect(screen.getByText('120 of 240 ml')).toBeVisible();
});

it("follows the device's 24-hour preference", async () => {
  await openToday([buildEntry(rosa, { loggedAt: buildTimestamp('13:05') })], {
    deviceLocale: { uses24HourClock: true },
  });

  expect(screen.getByText('13:05')).toBeVisible();
});

it('deletes an entry through the accessibility action', async () => {
  await openToday([buildEntry(rosa)]);

  fireEvent(screen.getByTestId('entry-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();

  expect(listEntryLabels()).toEqual([]);
});

it('keeps an entry when its deletion is cancelled', async () => {
  await openToday([buildEntry(rosa)], { confirmAction: async () => false });

  await pressSwipeDelete(0);

  expect(listEntryLabels()).toHaveLength(1);
});

it('reports a deletion that could not be saved', async () => {
  const { storage } = await openToday([buildEntry(rosa)]);
  failNextWrite(storage);

  await pressSwipeDelete(0);

  expect(screen.getByText("Couldn't save, try again")).toBeVisible();
});

it('distinguishes two patients who have the same name', async () => {
  await openToday([buildEntry(rosa)], {
    patients: [{ ...rosa, cardNote: 'Room 4' }, buildPatient({ cardNote: 'Room 5' })],
  });

  expect(listEntryLabels()).toEqual(['9:00 AM, Rosa (Room 4), Water, 200 ml, by Sam']);
});
