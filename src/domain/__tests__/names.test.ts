import { buildPatient } from '@tests/factories';

import { buildShortNames, getInitials, normalizeLine } from '../names';

it('normalizes spacing and decomposed accents', () => {
  expect(normalizeLine(' Rosa \u00A0Mari\u0301n\n')).toBe('Rosa Marín');
});

it.each([
  ['Rosa', 'R'],
  ['ángel de la cruz', 'ÁC'],
  ['🌹 "Jo"', '🌹J'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each([
  [
    ['Rosa Marín', 'Walter Okafor'],
    ['Rosa', 'Walter'],
  ],
  [
    ['Rosa Marín', 'rosa Delgado'],
    ['Rosa M.', 'rosa D.'],
  ],
  [
    ['Rosa Marín', 'Rosa Molina'],
    ['Rosa Marín', 'Rosa Molina'],
  ],
  [
    ['Rosa', 'Rosa Molina'],
    ['Rosa', 'Rosa M.'],
  ],
  [
    ['Rosa', 'Rosa'],
    ['Rosa (1)', 'Rosa (2)'],
  ],
])('shortens %j to %j', (names, expectedNames) => {
  const patients = names.map((name) => buildPatient({ name }));

  expect([...buildShortNames(patients).values()]).toEqual(expectedNames);
});

it('distinguishes identical names by their card notes', () => {
  const patients = [buildPatient({ cardNote: 'Room 4' }), buildPatient({ cardNote: 'Room 5' })];

  expect([...buildShortNames(patients).values()]).toEqual(['Rosa (Room 4)', 'Rosa (Room 5)']);
});
