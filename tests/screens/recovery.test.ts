import { createMemoryStorage } from '@dev/memoryStorage';
import { screen } from '@testing-library/react-native';
import { buildEntry, buildPatient } from '@tests/factories';
import { logWater, pressButton, pressControl } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';
import { dumpStorage } from '@tests/storage';

const INVALID_VALUE = '[{"id":';

const rosa = buildPatient();
const walter = buildPatient({ name: 'Walter' });
const rosaWeekKey = `entries:${rosa.id}:2027-01-04`;

async function createStorageWith(rawValues = {}) {
  const storage = createMemoryStorage({ patients: [rosa, walter], entries: [buildEntry(walter)] });
  await storage.setMany(rawValues);
  return storage;
}

describe('at startup', () => {
  it('loads the data when Try again follows a failed read', async () => {
    const storage = await createStorageWith();
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Simulated read failure'));
    await renderApp({ storage });

    await pressButton('Try again');

    expect(screen.getByLabelText('200 / 1,000 ml, 20%')).toBeVisible();
  });

  it.each([
    ['patients', INVALID_VALUE, "Couldn't open your log"],
    ['preferences', '{"displayUnit":"cups"}', "Couldn't open your log"],
    ['schemaVersion', '2', 'Update Carafe'],
  ])('stops without writing when %s holds %s', async (key, rawValue, expectedTitle) => {
    const storage = await createStorageWith({ [key]: rawValue });
    const valuesBefore = await dumpStorage(storage);

    await renderApp({ storage });

    expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
    expect(await dumpStorage(storage)).toEqual(valuesBefore);
  });

  it.each(['patients', 'preferences', 'schemaVersion'])(
    'preserves an invalid %s value when the caregiver continues without it',
    async (key) => {
      const { storage } = await renderApp({
        storage: await createStorageWith({ [key]: INVALID_VALUE }),
      });

      await pressButton('Continue without it');

      expect(screen.getByRole('heading', { name: 'Patients' })).toBeVisible();
      expect(await storage.getItem(`invalid:${key}`)).toBe(INVALID_VALUE);
    },
  );
});

describe("with one patient's week invalid", () => {
  let storage;

  beforeEach(async () => {
    storage = await createStorageWith({ [rosaWeekKey]: INVALID_VALUE });
  });

  it('marks only that patient as unavailable', async () => {
    await renderApp({ storage });

    expect(screen.getByLabelText('Rosa, Unavailable')).toBeVisible();
    expect(screen.getByLabelText(/^Walter, 200 \/ 1,000 ml/)).toBeVisible();
  });

  it('marks only the affected days of the chart as unavailable', async () => {
    await renderApp({ storage, url: `/patients/${rosa.id}` });

    expect(screen.getByLabelText('Monday, Jan 4, Unavailable')).toBeVisible();
    expect(screen.getByLabelText(/^Saturday, Jan 2, 0 \//)).toBeVisible();
  });

  it('shows no total for that patient in Handover', async () => {
    await renderApp({ storage, url: '/handover' });

    expect(screen.getByLabelText("Rosa, Some entries couldn't be read")).not.toHaveTextContent(
      /ml/,
    );
  });

  it('does not claim in Today that nothing was logged for that patient', async () => {
    await renderApp({ storage, url: '/today' });

    await pressControl('checkbox', 'Rosa');

    expect(screen.getByText(/entries for Rosa couldn't all be read/)).toBeVisible();
    expect(screen.queryByText('Nothing logged today')).toBeNull();
  });

  it('does not overwrite the value with a new entry', async () => {
    await renderApp({ storage });

    await logWater('Rosa', '100');

    expect(await storage.getItem(rosaWeekKey)).toBe(INVALID_VALUE);
  });

  it('logs again after the caregiver continues without it', async () => {
    await renderApp({ storage });

    await pressButton('Continue without it');
    await logWater('Rosa', '100');

    expect(screen.getByLabelText('100 / 1,000 ml, 10%')).toBeVisible();
  });
});

it('says that reminders stopped when invalid preferences are reset', async () => {
  await renderApp({
    storage: await createStorageWith({ preferences: INVALID_VALUE, reminders: '[{}]' }),
  });

  await pressButton('Continue without it');

  expect(screen.getByText(/^Reminders stopped/)).toBeVisible();
});

describe('after a render error', () => {
  const DateTimePicker = jest.fn();

  beforeEach(async () => {
    // React reports every error that a boundary catches.
    console.error.mockImplementation(() => {});
    DateTimePicker.mockImplementation(() => {
      throw new Error('Simulated render error');
    });
    await renderApp({ DateTimePicker, url: '/settings' });
  });

  it('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  it('returns to the app on Try again', async () => {
    DateTimePicker.mockImplementation(() => null);

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Patients' })).toBeVisible();
  });
});

describe('not-found screens', () => {
  it.each([
    ['/missing', 'Page not found'],
    ['/patients/missing', 'Patient not found'],
    ['/patients/missing/edit', 'Patient not found'],
    ['/patients/missing/report', 'Patient not found'],
    ['/sheets/quick-add?patientId=missing', 'Patient not found'],
    ['/entries/missing', 'Entry not found'],
  ])('answers %s with "%s"', async (url, expectedTitle) => {
    await renderApp({ url });

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  it.each(['/missing', '/entries/missing'])('leads from %s to Patients', async (url) => {
    await renderApp({ url });

    await pressButton('Go to Patients');

    expect(screen.getByText('No patients yet')).toBeVisible();
  });
});
