import { screen, within } from '@testing-library/react-native';
import {
  buildEntry,
  buildEntryOnDate,
  buildPatient,
  buildPatients,
  buildTimestamp,
} from '@tests/factories';
import {
  fillField,
  getButton,
  listCardNames,
  listLabels,
  logWater,
  pressButton,
} from '@tests/interactions';
import { advanceTime, renderApp, restartApp, returnToForeground } from '@tests/renderApp';

const rosa = buildPatient();
const walter = buildPatient({ name: 'Walter', sortKey: 2 });

describe('first use', () => {
  it('shows the empty state when there are no patients', async () => {
    await renderApp();

    expect(screen.getByText('No patients yet')).toBeVisible();
  });

  it('shows "Unnamed" while the caregiver name is blank', async () => {
    await renderApp();

    expect(screen.getByText('Logging as: Unnamed')).toBeVisible();
  });

  it('sets the caregiver name from the prompt', async () => {
    await renderApp({ patients: [rosa] });

    await pressButton('Add my name');
    await fillField('Your name', ' Sam ');
    await pressButton('Save');

    expect(getButton('Logging as: Sam')).toBeVisible();
  });

  it('stops prompting for a name after the first drink', async () => {
    await renderApp({ patients: [rosa] });

    await logWater('Rosa', '100');

    expect(screen.queryByText('Add my name')).toBeNull();
  });

  it('keeps an entry after a restart', async () => {
    const { storage } = await renderApp({ patients: [rosa] });
    await logWater('Rosa', '300');

    await restartApp(storage);

    expect(screen.getByLabelText('300 / 1,000 ml, 30%')).toBeVisible();
  });
});

describe('cards', () => {
  it('moves a card down once its percent is the higher one', async () => {
    await renderApp({ patients: [rosa, walter] });

    await logWater('Rosa', '100');

    expect(listCardNames()).toEqual(['Walter', 'Rosa']);
  });

  it('reads as one summary followed by five tiles', async () => {
    await renderApp({
      patients: [{ ...rosa, age: 84, cardNote: 'Room 4' }],
      entries: [buildEntry(rosa)],
    });

    expect(listLabels(within(screen.getByTestId('patient-card')).getAllByRole('button'))).toEqual([
      'Rosa, Age 84 · Room 4, 200 / 1,000 ml, 20%, Red zone, Last sip 5h ago, 800 ml to go',
      'Water for Rosa',
      'Tea for Rosa',
      'Juice for Rosa',
      'Soup for Rosa',
      'Other for Rosa',
    ]);
  });

  it.each([
    [[150, 150, 150, 75, 75], '150 ml left'],
    [[750], 'At limit'],
    [[750, 120], '120 ml over limit'],
  ])('describes %j ml against a 750 ml limit as "%s"', async (amountsMl, expectedText) => {
    const omar = buildPatient({ targetMl: 750, targetType: 'limit' });

    await renderApp({
      patients: [omar],
      entries: amountsMl.map((amountMl) => buildEntry(omar, { amountMl })),
    });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('follows "No sips today" with the date of a sip older than 24 hours', async () => {
    await renderApp({ patients: [rosa], entries: [buildEntryOnDate(rosa, '2027-01-03', 100)] });

    expect(screen.getByText('No sips today · last Jan 3')).toBeVisible();
  });
});

describe('the clock', () => {
  it('updates the last sip every minute', async () => {
    await renderApp({
      patients: [rosa],
      entries: [buildEntry(rosa, { loggedAt: buildTimestamp('14:18') })],
    });

    await advanceTime(60_000);

    expect(screen.getByText('Last sip 13 min ago')).toBeVisible();
  });

  describe('after midnight passes while the app is open', () => {
    beforeEach(async () => {
      jest.setSystemTime(new Date(buildTimestamp('23:58')));
      await renderApp({
        patients: [rosa],
        entries: [buildEntry(rosa, { loggedAt: buildTimestamp('23:55') })],
      });
      await advanceTime(12 * 60_000);
    });

    it('resets the total', () => {
      expect(screen.getByLabelText('0 / 1,000 ml, 0%')).toBeVisible();
    });

    it("still states yesterday's last sip", () => {
      expect(screen.getByText('No sips today · last 15 min ago')).toBeVisible();
    });
  });

  it("moves the total to yesterday's bar when the app resumes the next morning", async () => {
    await renderApp({
      patients: [rosa],
      entries: [buildEntry(rosa, { amountMl: 500 })],
      url: `/patients/${rosa.id}`,
    });

    jest.setSystemTime(new Date(buildTimestamp('07:00', '2027-01-09')));
    await returnToForeground();

    expect(screen.getByLabelText('0 / 1,000 ml, 0%')).toBeVisible();
    expect(screen.getByLabelText(/^Friday, Jan 8, 500 \/ 1,000 ml/)).toBeVisible();
  });

  it('loads the current weeks when the app resumes a month later', async () => {
    await renderApp({ patients: [rosa], entries: [buildEntry(rosa)] });

    jest.setSystemTime(new Date(buildTimestamp('07:00', '2027-02-09')));
    await returnToForeground();

    expect(screen.getByLabelText('0 / 1,000 ml, 0%')).toBeVisible();
  });
});

describe('the ring strip', () => {
  it('is absent with three patients', async () => {
    await renderApp({ patients: buildPatients(3) });

    expect(screen.queryByRole('button', { name: /^Show / })).toBeNull();
  });

  it('lists four patients alphabetically under distinct names', async () => {
    const names = ['Walter Okafor', 'Rosa Marín', 'Ángel Ruiz', 'Rosa Delgado'];

    await renderApp({ patients: names.map((name) => buildPatient({ name })) });

    expect(listLabels(screen.getAllByRole('button', { name: /^Show / }))).toEqual([
      'Show Ángel, 0 / 1,000 ml, 0%',
      'Show Rosa D., 0 / 1,000 ml, 0%',
      'Show Rosa M., 0 / 1,000 ml, 0%',
      'Show Walter, 0 / 1,000 ml, 0%',
    ]);
  });
});
