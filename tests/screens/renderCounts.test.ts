import { buildEntry, buildPatients } from '@tests/factories';
import { fillField, pressButton } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

import { describePatient } from '@/features/patients/helpers/patientText';

// PatientCard calls describePatient once per render.
jest.mock('@/features/patients/helpers/patientText', () => {
  const actual = jest.requireActual('@/features/patients/helpers/patientText');
  return { ...actual, describePatient: jest.fn(actual.describePatient) };
});

function listRenderedCardNames() {
  return describePatient.mock.calls.map(([patient]) => patient.name);
}

describe('with 40 patients', () => {
  beforeEach(async () => {
    const patients = buildPatients(40);
    const entries = patients.slice(1).map((patient) => buildEntry(patient, { amountMl: 500 }));
    await renderApp({ patients, entries });
    await pressButton('Water for Resident1');
    describePatient.mockClear();
  });

  it('renders no card while the caregiver types in the sheet', async () => {
    await fillField('Amount', '125');
    await fillField('Note (optional)', 'with lunch');

    expect(listRenderedCardNames()).toEqual([]);
  });

  it('renders one card once after a log', async () => {
    await pressButton('Log');

    expect(listRenderedCardNames()).toEqual(['Resident1']);
  });
});
