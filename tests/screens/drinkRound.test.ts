import { buildPatients } from '@tests/factories';
import { pressControl } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';
import { readStoredEntries } from '@tests/storage';

const LOG = ['button', 'Log'];

function getTile(patient) {
  return ['button', `Water for ${patient.name}`];
}

it('logs 4 full, 4 half and 4 declined drinks in 32 taps without typing', async () => {
  const patients = buildPatients(12);
  const { storage } = await renderApp({ patients });
  const taps = [
    ...patients.slice(0, 4).flatMap((patient) => [getTile(patient), LOG]),
    ...patients.slice(4, 8).flatMap((patient) => [getTile(patient), ['radio', '½'], LOG]),
    ...patients.slice(8).flatMap((patient) => [getTile(patient), ['checkbox', 'declined'], LOG]),
  ];

  for (const [role, name] of taps) await pressControl(role, name);

  expect(await readStoredEntries(storage)).toMatchObject([
    ...Array(4).fill({ amountMl: 240, offeredMl: null }),
    ...Array(4).fill({ amountMl: 120, offeredMl: 240 }),
    ...Array(4).fill({ amountMl: 0, offeredMl: 240, note: 'declined' }),
  ]);
});
