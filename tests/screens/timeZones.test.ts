import { screen } from '@testing-library/react-native';
import { buildPatient } from '@tests/factories';
import { listEntryLabels, logWater, pressButton } from '@tests/interactions';
import { renderApp, restartApp, returnToForeground } from '@tests/renderApp';

const rosa = buildPatient();

it('counts an entry from 00:30 in Berlin once, on the previous day in New York', async () => {
  setTimeZone('Europe/Berlin');
  jest.setSystemTime(new Date('2027-01-11T00:30:00+01:00'));
  const { storage } = await renderApp({ patients: [rosa] });
  await logWater('Rosa', '100');

  setTimeZone('America/New_York');
  await restartApp(storage, { url: `/patients/${rosa.id}` });

  expect(listEntryLabels()).toEqual(['6:30 PM, Water, 100 ml, by Unnamed']);
  expect(screen.getByRole('radio', { name: /, 100 \// })).toHaveAccessibleName(/^Sunday, Jan 10/);
});

it('reloads the app on foreground after the time zone changed', async () => {
  const { reloadApp } = await renderApp();

  setTimeZone('Europe/Berlin');
  await returnToForeground();

  expect(reloadApp).toHaveBeenCalledTimes(1);
});

it('does not reload the app on foreground in the same time zone', async () => {
  const { reloadApp } = await renderApp();

  await returnToForeground();

  expect(reloadApp).not.toHaveBeenCalled();
});

describe('when the time zone changes while a form is open', () => {
  let reloadApp;

  beforeEach(async () => {
    ({ reloadApp } = await renderApp({ url: '/patients/new' }));
    setTimeZone('Europe/Berlin');
    await returnToForeground();
  });

  it('does not reload yet', () => {
    expect(reloadApp).not.toHaveBeenCalled();
  });

  it('reloads once the form has closed', async () => {
    await pressButton('Back');

    expect(reloadApp).toHaveBeenCalledTimes(1);
  });
});
