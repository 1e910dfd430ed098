import { screen } from '@testing-library/react-native';
import { buildEntry, buildPatient, buildTimestamp } from '@tests/factories';
import {
  fillField,
  getButton,
  listEntryLabels,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
} from '@tests/interactions';
import { renderApp } from '@tests/renderApp';
import { readStoredEntries } from '@tests/storage';

const rosa = buildPatient();
const walter = buildPatient({ name: 'Walter' });
const entry = buildEntry(rosa, {
  amountMl: 200,
  offeredMl: 240,
  loggedAt: '2027-01-08T09:00:42.000-05:00',
});

async function openEntry(options) {
  const services = await renderApp({
    patients: [rosa, walter],
    entries: [entry],
    preferences: { caregiverName: 'Lee' },
    url: '/today',
    ...options,
  });
  await pressButton(/^9:00 AM/);
  return services;
}

it('shows the changed values and who edited them', async () => {
  await openEntry();

  await pressControl('radio', 'Tea');
  await fillField('Amount', '90');
  await fillField('Note (optional)', 'too hot');
  await fillField('Given by', 'Priya');
  await pickDateTime(/^Time/, buildTimestamp('08:15'));
  await pressButton('Save');

  expect(listEntryLabels()).toEqual([
    '8:15 AM, Rosa, Tea, 90 of 240 ml, too hot, by Priya · edited by Lee',
  ]);
});

it('moves the entry to another patient', async () => {
  const { storage } = await openEntry();

  await pressButton('Change patient');
  await pressControl('checkbox', 'Walter');
  await pressButton('Save');

  expect(await readStoredEntries(storage)).toEqual([
    {
      ...entry,
      patientId: walter.id,
      editedBy: 'Lee',
      editedAt: expect.stringMatching(/^2027-01-08T14:30/),
    },
  ]);
});

it('updates the timeline, card and chart when the entry moves to yesterday', async () => {
  await openEntry();

  await pickDateTime(/^Date/, buildTimestamp('00:00', '2027-01-07'));
  await pressButton('Save');
  const timelineLabels = listEntryLabels();
  await openTab('Patients');
  await pressButton(/^Rosa,/);

  expect(timelineLabels).toEqual([]);
  expect(screen.getByLabelText('0 / 1,000 ml, 0%')).toBeVisible();
  expect(screen.getByLabelText(/^Thursday, Jan 7, 200 \//)).toBeVisible();
});

it('clears the offered amount when the amount taken reaches it', async () => {
  const { storage } = await openEntry();

  await fillField('Amount', '240');
  await pressButton('Save');

  expect(await readStoredEntries(storage)).toMatchObject([{ amountMl: 240, offeredMl: null }]);
});

it('stores nothing new when it is saved unchanged in oz', async () => {
  const { storage } = await openEntry({ preferences: { displayUnit: 'oz' } });

  await pressButton('Save');

  expect(await readStoredEntries(storage)).toEqual([entry]);
});

it('stores nothing new when the time picker is confirmed unchanged', async () => {
  const { storage } = await openEntry();

  await pickDateTime(/^Time/, buildTimestamp('09:00'));
  await pressButton('Save');

  expect(await readStoredEntries(storage)).toEqual([entry]);
});

it('blocks a time in the future', async () => {
  await openEntry();

  await pickDateTime(/^Time/, buildTimestamp('14:31'));

  expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
  expect(getButton('Save')).toBeDisabled();
});

it('keeps unsaved changes when the caregiver declines to discard them', async () => {
  await openEntry({ confirmAction: async () => false });

  await fillField('Amount', '90');
  await pressButton('Back');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('90');
});

it('deletes the entry after confirmation', async () => {
  await openEntry();

  await pressButton('Delete entry');

  expect(screen.getByText('Nothing logged today')).toBeVisible();
});
