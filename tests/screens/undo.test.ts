import { screen } from '@testing-library/react-native';
import { buildPatient } from '@tests/factories';
import { getButton, logWater, pressButton } from '@tests/interactions';
import { advanceTime, renderApp } from '@tests/renderApp';
import { failNextWrite, readStoredEntries } from '@tests/storage';

const patients = [buildPatient()];

it('removes only the entry that the latest toast names', async () => {
  const { storage } = await renderApp({ patients });
  await logWater('Rosa', '100');
  await logWater('Rosa', '200');

  await pressButton('Undo');

  expect(await readStoredEntries(storage)).toMatchObject([{ amountMl: 100 }]);
});

it('hides the toast after 5 seconds', async () => {
  await renderApp({ patients });
  await logWater('Rosa', '100');

  await advanceTime(5_000);

  expect(screen.queryByText('Undo')).toBeNull();
});

it('gives a newer toast its own 5 seconds', async () => {
  await renderApp({ patients });
  await logWater('Rosa', '100');
  await advanceTime(3_000);
  await logWater('Rosa', '200');

  await advanceTime(4_500);

  expect(screen.getByText('200 ml water for Rosa')).toBeVisible();
});

it('offers Undo again when its write fails', async () => {
  const { storage } = await renderApp({ patients });
  await logWater('Rosa', '100');
  failNextWrite(storage);

  await pressButton('Undo');

  expect(screen.getByText("Couldn't save, try again")).toBeVisible();
  expect(getButton('Undo')).toBeVisible();
});
