import { createMemoryStorage } from '@dev/memoryStorage';
import { screen } from '@testing-library/react-native';
import { buildEntry, buildPatient } from '@tests/factories';
import { pressButton } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';
import { buildBackupBytes, failNextWrite } from '@tests/storage';
import { strToU8, zipSync } from 'fflate';

const rosa = buildPatient();
const seedData = { patients: [rosa], entries: [buildEntry(rosa)] };

async function chooseFile(pickedFile, options) {
  const services = await renderApp(options);
  services.files.pickFile.mockResolvedValue(pickedFile);
  await pressButton(/^Restore a backup/);
  await pressButton('Choose backup file');
  return services;
}

async function chooseValidBackup(options) {
  return chooseFile(
    { status: 'read', bytes: await buildBackupBytes(createMemoryStorage(seedData)) },
    options,
  );
}

describe('backing up', () => {
  it('saves one dated zip file', async () => {
    const { savedFiles } = await renderApp({ ...seedData, url: '/backup' });

    await pressButton('Save backup');

    expect(savedFiles).toMatchObject([{ baseName: 'carafe-backup-2027-01-08', extension: 'zip' }]);
  });

  it('shows the time of the last backup in Settings', async () => {
    await renderApp({ ...seedData, url: '/settings' });

    await pressButton('Back up, No backup saved yet');
    await pressButton('Save backup');
    await pressButton('Done');

    expect(screen.getByText('Last saved: Today 2:30 PM')).toBeVisible();
  });

  it('records nothing when the directory picker is cancelled', async () => {
    const { files } = await renderApp({ ...seedData, url: '/backup' });
    files.pickDirectory.mockResolvedValue(null);

    await pressButton('Save backup');

    expect(screen.getByText('No backup saved yet')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a week that could not be read', async () => {
    const { storage } = await renderApp({ ...seedData, url: '/backup' });
    await storage.setItem(`entries:${rosa.id}:2026-06-01`, '{');

    await pressButton('Save backup');

    expect(screen.getByText(/Rosa: the week of Jun 1, 2026/)).toBeVisible();
  });
});

describe('restoring', () => {
  it('shows what it will add before any write', async () => {
    const { storage } = await chooseValidBackup();

    expect(
      screen.getByText(/It adds 1 patient and 1 entry.*deleted since this backup comes back/),
    ).toBeVisible();
    expect(await storage.getItem('patients')).toBeNull();
  });

  it('shows the restored total on Patients', async () => {
    await chooseValidBackup();

    await pressButton('Restore');
    await pressButton('Done');

    expect(screen.getByLabelText('200 / 1,000 ml, 20%')).toBeVisible();
  });

  it('says so when the backup adds nothing', async () => {
    await chooseValidBackup({ ...seedData, url: '/settings' });

    expect(screen.getByText('Nothing to add')).toBeVisible();
  });

  it('asks for another attempt when a write fails', async () => {
    const { storage } = await chooseValidBackup();
    failNextWrite(storage);

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/Restore again to finish it/);
  });

  it("offers an invalid week's entries once the caregiver continues without it", async () => {
    const storage = createMemoryStorage(seedData);
    await storage.setItem(`entries:${rosa.id}:2027-01-04`, '{');
    await chooseValidBackup({ storage, url: '/settings' });

    await pressButton('Continue without it');

    expect(screen.getByText(/It adds 1 entry/)).toBeVisible();
  });

  it('shows no error when the file picker is cancelled', async () => {
    await chooseFile(null);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    [/isn't a Carafe backup/, { status: 'read', bytes: strToU8('name,amount') }],
    [/is damaged/, { status: 'read', bytes: strToU8('PK truncated') }],
    [
      /Update the app/,
      {
        status: 'read',
        bytes: zipSync({ 'manifest.json': strToU8('{"format":"carafe-backup","version":99}') }),
      },
    ],
    [/over the 100 MB limit/, { status: 'tooLarge' }],
  ])('rejects a file with the message %s', async (expectedMessage, pickedFile) => {
    await chooseFile(pickedFile);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});
