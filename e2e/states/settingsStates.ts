const BACKUP_PATH = 'tests/fixtures/backup-v1.zip';

async function saveBackup(app) {
  await app.openSetting('backup.title');
  await app.clickButton('backup.action');
}

async function saveBackupAndWait(app) {
  await saveBackup(app);
  await app.waitForText('common.done');
}

async function previewRestore(app) {
  await app.chooseBackupFile(BACKUP_PATH);
  await app.waitForText('restore.mergeNotice');
}

async function startRestore(app) {
  await previewRestore(app);
  await app.clickButton('restore.action');
}

export const SETTINGS_STATES = {
  settings: { scenario: 'ward', path: '/settings' },
  'settings-end': {
    path: '/settings',
    arrange: (app) => app.page.getByText(/^Carafe \d/).scrollIntoViewIfNeeded(),
  },
  'settings-permission-denied': {
    scenario: 'permission-denied',
    path: '/settings',
    arrange: (app) => app.getControl('switch', 'reminders.title').click(),
  },
  'settings-invalid-window': {
    async arrange(app) {
      await app.openSetting('reminders.from');
      await app.pickTime('22:00');
    },
  },
  'settings-save-failed': {
    scenario: 'save-error',
    path: '/settings',
    arrange: (app) => app.page.getByRole('radio', { name: 'oz' }).click(),
  },
  'settings-name': {
    scenario: 'family',
    arrange: (app) => app.openSetting('settings.caregiverName'),
  },
  'settings-preset': { arrange: (app) => app.openSetting('fluids.tea') },
  'settings-preset-error': {
    async arrange(app) {
      await app.openSetting('fluids.tea');
      await app.fillField('drink.amount', '.125');
    },
  },
  'settings-interval': { arrange: (app) => app.openSetting('reminders.every') },
  backup: { scenario: 'ward', path: '/backup' },
  'backup-in-progress': { scenario: 'slow-save', arrange: saveBackup },
  'backup-saved': { scenario: 'ward', arrange: saveBackupAndWait },
  'backup-with-gaps': { scenario: 'invalid-week', arrange: saveBackupAndWait },
  restore: { path: '/restore' },
  'restore-not-backup': {
    path: '/restore',
    async arrange(app) {
      await app.chooseBackupFile('assets/icon.png');
      await app.waitForText('restore.errors.notBackup');
    },
  },
  'restore-preview': { path: '/restore', arrange: previewRestore },
  'restore-in-progress': { scenario: 'slow-save', path: '/restore', arrange: startRestore },
  'restore-failed': {
    scenario: 'save-error',
    path: '/restore',
    async arrange(app) {
      await startRestore(app);
      await app.waitForText('restore.errors.interrupted');
    },
  },
  'restore-done': {
    path: '/restore',
    async arrange(app) {
      await startRestore(app);
      await app.waitForText('restore.doneTitle');
    },
  },
  'restore-nothing-to-add': {
    scenario: 'family',
    async arrange(app) {
      await app.openSetting('backup.title');
      const download = await app.captureDownload('backup.action');
      await app.clickButton('common.done');
      await app.openSetting('restore.title');
      await app.chooseBackupFile(await download.path());
      await app.waitForText('restore.nothingTitle');
    },
  },
  'render-error': { scenario: 'render-error', path: '/settings' },
  'load-failed': { scenario: 'load-error' },
  'load-invalid': { scenario: 'invalid-patients' },
  'load-newer-schema': { scenario: 'newer-schema' },
  'not-found-page': { path: '/missing' },
  'not-found-patient': { path: '/patients/missing' },
  'not-found-entry': { path: '/entries/missing' },
};
