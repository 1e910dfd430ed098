import { t } from 'i18next';

import { removePhrase } from '@/domain/notePhrases';

/** Lists the phrases of the chips that only change the note, which "declined" is not. */
export function listNotePhrases(): string[] {
  return [t('drink.viaStraw'), t('drink.withMeds')];
}

/** Tests whether note has text that no chip added. */
export function hasTypedText(note: string): boolean {
  let remainingText = removePhrase(note, t('drink.declined'));
  for (const phrase of listNotePhrases()) remainingText = removePhrase(remainingText, phrase);
  return remainingText !== '';
}
