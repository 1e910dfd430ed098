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

/** Returns the labels for a patient, from the shortest to the most specific. */
function listLabelCandidates({ name, cardNote }: Patient): string[] {
  const { firstName, lastInitial } = splitName(name);
  return [
    firstName,
    lastInitial === '' ? firstName : `${firstName} ${lastInitial}.`,
    name,
    cardNote === '' ? name : `${name} (${cardNote})`,
  ];
}

/** Returns, by patient id, the shortest label that no other patient shares. */
export function buildShortNames(patients: Patient[]): Map<string, string> {
  const useCounts = new Map<string, number>();
  for (const patient of patients) {
    const labels = new Set(listLabelCandidates(patient).map((label) => label.toLowerCase()));
    for (const label of labels) useCounts.set(label, (useCounts.get(label) ?? 0) + 1);
  }

  function getShortName(patient: Patient): string {
    const uniqueLabel = listLabelCandidates(patient).find(
      (label) => useCounts.get(label.toLowerCase()) === 1,
    );
    if (uniqueLabel !== undefined) return uniqueLabel;

    const duplicates = patients.filter(
      ({ name }) => name.toLowerCase() === patient.name.toLowerCase(),
    );
    if (duplicates.length === 1) return patient.name;
    return `${patient.name} (${duplicates.indexOf(patient) + 1})`;
  }

  return new Map(patients.map((patient) => [patient.id, getShortName(patient)]));
}
