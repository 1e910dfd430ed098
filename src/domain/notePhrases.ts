// A note is a comma-separated list of phrases. A chip adds or removes one whole phrase.

function isSamePhrase(segment: string, phrase: string): boolean {
  return segment.trim().toLowerCase() === phrase.toLowerCase();
}

export function hasPhrase(note: string, phrase: string): boolean {
  return note.split(',').some((segment) => isSamePhrase(segment, phrase));
}

export function addPhrase(note: string, phrase: string): string {
  if (hasPhrase(note, phrase)) return note;

  const existingText = note.trim().replace(/,$/, '');
  return existingText === '' ? phrase : `${existingText}, ${phrase}`;
}

export function removePhrase(note: string, phrase: string): string {
  return note
    .split(',')
    .filter((segment) => !isSamePhrase(segment, phrase))
    .join(',')
    .trim();
}

export function togglePhrase(note: string, phrase: string): string {
  return hasPhrase(note, phrase) ? removePhrase(note, phrase) : addPhrase(note, phrase);
}
