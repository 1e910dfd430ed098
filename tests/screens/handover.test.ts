import { screen } from '@testing-library/react-native';
import { buildEntry, buildPatient, buildTimestamp } from '@tests/factories';
import { fillField, getButton, pressButton, pressControl } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';
import { readStoredJson } from '@tests/storage';

const rosa = buildPatient();
const seedData = {
  patients: [rosa],
  preferences: { caregiverName: 'Sam', recentCaregiverNames: ['Priya', 'Lee'] },
  entries: [
    buildEntry(rosa, { amountMl: 500, loggedAt: buildTimestamp('10:00', '2027-01-07') }),
    buildEntry(rosa, {
      amountMl: 180,
      loggedAt: buildTimestamp('20:00', '2027-01-07'),
      caregiverName: 'Lee',
    }),
    buildEntry(rosa, { amountMl: 120, loggedAt: buildTimestamp('23:15', '2027-01-07') }),
    buildEntry(rosa, {
      amountMl: 0,
      loggedAt: buildTimestamp('23:40', '2027-01-07'),
      note: 'declined, sore throat',
    }),
  ],
};

function openHandoverAt(time) {
  jest.setSystemTime(new Date(buildTimestamp(time)));
  return renderApp({ ...seedData, url: '/handover' });
}

describe('the summary', () => {
  it.each([
    ['00:10', 'Last 8 h'],
    ['07:00', 'Last 12 h'],
  ])("shows the previous evening's drinks at %s under %s", async (time, period) => {
    await openHandoverAt(time);

    await pressControl('radio', period);

    expect(
      getButton(
        'Rosa, 300 ml, 2 drinks · last 11:15 PM yesterday, 0% today, 1 declined, “sore throat”, by Lee and Sam',
      ),
    ).toBeVisible();
  });

  it.each([
    ['Last 8 h', /^Rosa, 120 ml/],
    ['Last 24 h', /^Rosa, 800 ml/],
  ])('totals only the entries of the period %s at 07:00', async (period, expectedName) => {
    await openHandoverAt('07:00');

    await pressControl('radio', period);

    expect(getButton(expectedName)).toBeVisible();
  });

  it('opens a patient from their row', async () => {
    await openHandoverAt('07:00');

    await pressButton(/^Rosa/);

    expect(screen).toHavePathname(`/patients/${rosa.id}`);
  });

  it('prints the figures that it shows', async () => {
    const { printHtml } = await openHandoverAt('00:10');

    await pressButton('Print');

    expect(printHtml).toHaveBeenCalledWith(
      expect.stringMatching(/Rosa.*300 ml.*Yesterday 11:15\sPM.*sore throat/s),
    );
  });

  it('opens from Today', async () => {
    await renderApp({ ...seedData, url: '/today' });

    await pressButton('Handover');

    expect(screen).toHavePathname('/handover');
  });
});

describe('the incoming caregiver', () => {
  it('starts logging under a known name in three taps', async () => {
    await renderApp(seedData);

    await pressButton('Logging as: Sam');
    await pressControl('checkbox', 'Priya');
    await pressButton('Start logging as Priya');

    expect(getButton('Logging as: Priya')).toBeVisible();
  });

  it('starts logging under a typed name', async () => {
    await openHandoverAt('07:00');

    await pressButton('Someone else');
    await fillField('Your name', 'Noor');
    await pressButton('Start logging as Noor');

    expect(getButton('Logging as: Noor')).toBeVisible();
  });

  it('removes a recent name', async () => {
    const { storage } = await openHandoverAt('07:00');

    await pressButton('Edit names');
    await pressButton('Remove Priya');

    expect(await readStoredJson(storage, 'preferences')).toMatchObject({
      recentCaregiverNames: ['Lee'],
    });
  });
});
