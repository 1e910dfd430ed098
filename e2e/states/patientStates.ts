async function openPatientForm(app) {
  await app.clickButtonStartingWith('Rosa Marín');
  await app.clickButton('common.edit');
}

async function openReport(app) {
  await app.clickButtonStartingWith('Rosa Marín');
  await app.clickButton('report.title');
}

export const PATIENT_STATES = {
  'patient-new': { arrange: (app) => app.clickButton('patients.add') },
  'patient-errors': {
    async arrange(app) {
      await app.clickButton('patients.add');
      await app.clickButton('common.save');
      await app.fillField('patientForm.cardNote', 'Room 4 '.repeat(10));
      await app.fillField('patientForm.target', '0');
      await app.fillField('patientForm.age', '140');
    },
  },
  'patient-edit': { scenario: 'ward', arrange: openPatientForm },
  'patient-delete': {
    scenario: 'family',
    async arrange(app) {
      await openPatientForm(app);
      await app.clickButton('patientForm.delete');
      await app.waitForText('common.cancel');
    },
  },
  'patient-discard': {
    async arrange(app) {
      await app.clickButton('patients.add');
      await app.fillField('patientForm.name', 'Rosa');
      await app.clickButton('common.back');
    },
  },
  detail: { scenario: 'ward', arrange: (app) => app.clickButtonStartingWith('Rosa Marín') },
  'detail-limit': {
    scenario: 'ward',
    arrange: (app) => app.clickButtonStartingWith('Omar Haddad'),
  },
  'detail-long-text': {
    scenario: 'long-text',
    arrange: (app) => app.clickButtonStartingWith('María'),
  },
  'detail-empty': {
    async arrange(app) {
      await app.addPatient('Rosa', '1500');
      await app.clickButtonStartingWith('Rosa');
    },
  },
  'detail-invalid-week': {
    scenario: 'invalid-week',
    arrange: (app) => app.clickButtonStartingWith('Rosa Marín'),
  },
  report: { scenario: 'family', arrange: openReport },
  'report-saved': {
    scenario: 'family',
    async arrange(app) {
      await openReport(app);
      await app.getControl('radio', 'common.today').click();
      await app.captureDownload('report.saveCsv');
    },
  },
  'report-print-failed': {
    scenario: 'print-error',
    async arrange(app) {
      await openReport(app);
      await app.clickButton('common.print');
    },
  },
  'report-invalid-week': { scenario: 'invalid-week', arrange: openReport },
};
