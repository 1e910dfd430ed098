import { screen } from '@testing-library/react-native';
import { buildEntry, buildEntryOnDate, buildPatient, buildPatients } from '@tests/factories';
import {
  fillField,
  getButton,
  listCardNames,
  pressButton,
  pressControl,
} from '@tests/interactions';
import { renderApp } from '@tests/renderApp';
import { failNextWrite, readStoredJson } from '@tests/storage';

const rosa = buildPatient();

async function fillNewPatient(options) {
  const services = await renderApp({ url: '/patients/new', ...options });
  await fillField('Name', 'Rosa');
  await fillField('Daily target', '64');
  return services;
}

async function openRosaForm(options) {
  const services = await renderApp({ patients: [rosa], url: `/patients/${rosa.id}`, ...options });
  await pressButton('Edit');
  return services;
}

describe('a new patient', () => {
  it('names the empty required fields when Save is pressed', async () => {
    await renderApp({ url: '/patients/new' });

    await pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeVisible();
    expect(screen.getByText('Enter a target above 0')).toBeVisible();
  });

  it.each([
    ['Daily target', '0', 'Enter a target above 0'],
    ['Daily target', '10001', 'Enter 10,000 ml or less'],
    ['Age (optional)', '131', 'Enter a whole number from 0 to 130'],
    ['Age (optional)', '84.5', 'Enter a whole number from 0 to 130'],
    ['Name', 'x'.repeat(41), 'Use 40 characters or fewer'],
    ['Note on the card (optional)', 'x'.repeat(61), 'Use 60 characters or fewer'],
  ])('blocks Save when %s is "%s"', async (label, text, expectedMessage) => {
    await fillNewPatient();

    await fillField(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getButton('Save')).toBeDisabled();
  });

  it("defaults to the device's unit", async () => {
    await fillNewPatient({ deviceLocale: { volumeUnit: 'oz' } });

    expect(screen.getByRole('radio', { name: 'oz' })).toBeChecked();
  });

  it('keeps a display unit that was chosen in Settings', async () => {
    await fillNewPatient({ preferences: { displayUnit: 'ml', isDisplayUnitChosen: true } });

    await pressControl('radio', 'oz');
    await pressButton('Save');

    expect(screen.getByLabelText('0 / 1,893 ml, 0%')).toBeVisible();
  });

  it('keeps the form and its values when the write fails', async () => {
    const { storage } = await fillNewPatient();
    failNextWrite(storage);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save, try again");
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rosa');
  });

  it('refuses the 101st patient', async () => {
    await fillNewPatient({ patients: buildPatients(100) });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 100 patients/);
  });
});

describe('an existing patient', () => {
  it('converts the saved target when its unit is changed', async () => {
    await openRosaForm();

    await pressControl('radio', 'oz');

    expect(screen.getByLabelText('Daily target')).toHaveDisplayValue('33.8');
  });

  it('keeps the stored ml when only the unit is changed', async () => {
    const { storage } = await openRosaForm();

    await pressControl('radio', 'oz');
    await pressButton('Save');

    expect(await readStoredJson(storage, 'patients')).toEqual([{ ...rosa, targetUnit: 'oz' }]);
  });

  it('returns to the previous screen after Save', async () => {
    await openRosaForm({ confirmAction: async () => false });

    await fillField('Name', 'Rosa Marín');
    await pressButton('Save');

    expect(screen).toHavePathname(`/patients/${rosa.id}`);
  });

  it('closes when discarding unsaved changes is confirmed', async () => {
    await openRosaForm({ confirmAction: async () => true });

    await fillField('Name', 'Rosa Marín');
    await pressButton('Back');

    expect(screen).toHavePathname(`/patients/${rosa.id}`);
  });

  it('stays open when discarding unsaved changes is cancelled', async () => {
    await openRosaForm({ confirmAction: async () => false });

    await fillField('Name', 'Rosa Marín');
    await pressButton('Back');

    expect(screen).toHavePathname(`/patients/${rosa.id}/edit`);
  });
});

describe('deleting a patient', () => {
  it('states the entry count over all weeks', async () => {
    const { confirmAction } = await openRosaForm({
      entries: [buildEntry(rosa), buildEntryOnDate(rosa, '2026-03-01', 100)],
    });

    await pressButton('Delete patient');

    expect(confirmAction.mock.calls).toMatchObject([
      [{ title: 'Delete Rosa?', message: "This also removes 2 entries. It can't be undone." }],
    ]);
  });

  it('returns to the remaining patients after confirmation', async () => {
    await openRosaForm({ patients: [rosa, buildPatient({ name: 'Walter' })] });

    await pressButton('Delete patient');

    expect(listCardNames()).toEqual(['Walter']);
  });

  it('keeps the patient when the confirmation is cancelled', async () => {
    const { storage } = await openRosaForm({ confirmAction: async () => false });

    await pressButton('Delete patient');

    expect(await readStoredJson(storage, 'patients')).toEqual([rosa]);
  });
});
