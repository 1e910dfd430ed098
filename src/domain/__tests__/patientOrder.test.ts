import { buildEntry, buildPatient, NOW } from '@tests/factories';

import { listPatientDays } from '../patientOrder';

function listSortedNames(rows) {
  const patients = [];
  const partitions = {};
  for (const { totalMl, ...details } of rows) {
    const patient = buildPatient(details);
    patients.push(patient);
    partitions[patient.id] = {
      '2027-01-04': { status: 'loaded', entries: [buildEntry(patient, { amountMl: totalMl })] },
    };
  }
  return listPatientDays({ patients, partitions, unit: 'ml' }, NOW).map(
    ({ patient }) => patient.name,
  );
}

it('sorts by percent and not by amount', () => {
  const rows = [
    { name: 'half', totalMl: 500 },
    { name: 'fifth', totalMl: 600, targetMl: 3000 },
  ];

  expect(listSortedNames(rows)).toEqual(['fifth', 'half']);
});

it('breaks a tie by sortKey', () => {
  const rows = [
    { name: 'second', totalMl: 0, sortKey: 2 },
    { name: 'first', totalMl: 0, sortKey: 1 },
  ];

  expect(listSortedNames(rows)).toEqual(['first', 'second']);
});

it('sorts a limit first when it is exceeded, and otherwise after the goals', () => {
  const rows = [
    { name: 'within', totalMl: 0, targetType: 'limit' },
    { name: 'goal', totalMl: 900 },
    { name: 'over', totalMl: 1001, targetType: 'limit' },
  ];

  expect(listSortedNames(rows)).toEqual(['over', 'goal', 'within']);
});
