// A note is a comma-separated list of segments. A chip's phrase counts where it starts a segment,
// so "declined - asleep" has the phrase "declined", and "not via straw" has no phrase.

const LEADING_SEPARATORS = /^[\s.;:!–-]+/;

/** Returns the text after phrase, or null if segment does not start with it as whole words. */
function getTextAfterPhrase(segment: string, phrase: string): string | null {
  const text = segment.trim();
  if (!text.toLowerCase().startsWith(phrase.toLowerCase())) return null;

  const remainder = text.slice(phrase.length);
  if (remainder !== '' && !LEADING_SEPARATORS.test(remainder)) return null;
  return remainder.replace(LEADING_SEPARATORS, '');
}

export function hasPhrase(note: string, phrase: string): boolean {
  return note.split(',').some((segment) => getTextAfterPhrase(segment, phrase) !== null);
}

export function addPhrase(note: string, phrase: string): string {
  if (hasPhrase(note, phrase)) return note;

  const existingText = note.trim().replace(/,$/, '');
  return existingText === '' ? phrase : `${existingText}, ${phrase}`;
}

export function removePhrase(note: string, phrase: string): string {
  const segments = note.split(',').flatMap((segment) => {
    const remainder = getTextAfterPhrase(segment, phrase);
    if (remainder === null) return segment;
    return remainder === '' ? [] : ` ${remainder}`;
  });
  return segments.join(',').trim();
}

export function togglePhrase(note: string, phrase: string): string {
  return hasPhrase(note, phrase) ? removePhrase(note, phrase) : addPhrase(note, phrase);
}
