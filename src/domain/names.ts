import type { Patient } from './schemas';

/** Trims, collapses white space and composes accents, so that equal names are equal strings. */
export function normalizeLine(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

function getInitial(word: string): string {
  // Destructuring iterates by code point, so it does not split a surrogate pair.
  const [initial = ''] = word.replace(/^["'“‘(<[]+/, '');
  return initial.toUpperCase();
}

export function splitName(name: string): { firstName: string; lastInitial: string } {
  const [firstName = '', ...otherNames] = name.split(' ');
  return { firstName, lastInitial: getInitial(otherNames.at(-1) ?? '') };
}

export function getInitials(name: string): string {
  const { firstName, lastInitial } = splitName(name);
  return getInitial(firstName) + lastInitial;
}

function listFullLabels({ name, cardNote }: Patient): string[] {
  return cardNote === '' ? [name] : [name, `${name} (${cardNote})`];
}

function listShortLabels(patient: Patient): string[] {
  const { firstName, lastInitial } = splitName(patient.name);
  const abbreviations = lastInitial === '' ? [] : [firstName, `${firstName} ${lastInitial}.`];
  return [...abbreviations, ...listFullLabels(patient)];
}

/** Returns, by patient id, the first of listLabels that no other patient shares. */
function buildUniqueLabels(
  patients: Patient[],
  listLabels: (patient: Patient) => string[],
): Map<string, string> {
  const useCounts = new Map<string, number>();
  for (const patient of patients) {
    const labels = new Set(listLabels(patient).map((label) => label.toLowerCase()));
    for (const label of labels) useCounts.set(label, (useCounts.get(label) ?? 0) + 1);
  }

  function getUniqueLabel(patient: Patient): string {
    const uniqueLabel = listLabels(patient).find(
      (label) => useCounts.get(label.toLowerCase()) === 1,
    );
    if (uniqueLabel !== undefined) return uniqueLabel;

    const duplicates = patients.filter(
      ({ name }) => name.toLowerCase() === patient.name.toLowerCase(),
    );
    if (duplicates.length === 1) return patient.name;
    return `${patient.name} (${duplicates.indexOf(patient) + 1})`;
  }

  return new Map(patients.map((patient) => [patient.id, getUniqueLabel(patient)]));
}

/** Returns, by patient id, the shortest name that identifies the patient. */
export function buildShortNames(patients: Patient[]): Map<string, string> {
  return buildUniqueLabels(patients, listShortLabels);
}

/** Returns, by patient id, the full name. Identical names gain the card note or a number. */
export function buildDistinctNames(patients: Patient[]): Map<string, string> {
  return buildUniqueLabels(patients, listFullLabels);
}
