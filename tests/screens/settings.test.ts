import { screen } from '@testing-library/react-native';
import { buildEntry, buildPatient } from '@tests/factories';
import {
  fillField,
  getButton,
  openTab,
  pressButton,
  pressControl,
  setCaregiverName,
} from '@tests/interactions';
import { renderApp } from '@tests/renderApp';
import { failNextWrite } from '@tests/storage';

const rosa = buildPatient();

function openSettings(options) {
  return renderApp({ patients: [rosa], entries: [buildEntry(rosa)], url: '/settings', ...options });
}

it('shows the notice', async () => {
  await openSettings();

  expect(screen.getByText('This is a log, not a medical device.')).toBeVisible();
});

it('shows totals in the chosen unit', async () => {
  await openSettings();

  await pressControl('radio', 'oz');
  await openTab('Patients');

  expect(screen.getByLabelText('6.8 / 33.8 oz, 20%')).toBeVisible();
});

it('keeps the saved unit when the write fails', async () => {
  const { storage } = await openSettings();
  failNextWrite(storage);

  await pressControl('radio', 'oz');

  expect(screen.getByText("Couldn't save, try again")).toBeVisible();
  expect(screen.getByRole('radio', { name: 'ml' })).toBeChecked();
});

it('pre-fills Quick-add with a changed preset', async () => {
  await openSettings();

  await pressButton('Tea, 180 ml');
  await fillField('Amount', '150');
  await pressButton('Save');
  await openTab('Patients');
  await pressButton('Tea for Rosa');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('150');
});

it('accepts a blank caregiver name', async () => {
  await openSettings({ preferences: { caregiverName: 'Sam' } });

  await setCaregiverName('  ');

  expect(getButton('Logging as: Unnamed')).toBeVisible();
});

it('blocks a caregiver name of 41 characters', async () => {
  await openSettings();

  await pressButton(/^Caregiver name/);
  await fillField('Your name', 'x'.repeat(41));

  expect(getButton('Save')).toBeDisabled();
});

it('applies the dark appearance', async () => {
  const { setSystemAppearance } = await openSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F3F1EC' });
  expect(setSystemAppearance).toHaveBeenLastCalledWith('dark');
});

it('switches to Spanish', async () => {
  await openSettings();

  await pressControl('radio', 'Español');

  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

it.each([
  ['words', 'Último sorbo hace 5 h'],
  ['dates', 'vie, 8 ene'],
  ['numbers', '6,8 / 33,8 oz'],
])("follows the device's language for %s", async (_, expectedText) => {
  await openSettings({
    url: '/',
    preferences: { displayUnit: 'oz' },
    deviceLocale: { languageTags: ['es-ES'] },
  });

  expect(screen.getByText(expectedText)).toBeVisible();
});
