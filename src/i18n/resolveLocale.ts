import { LANGUAGES, type Language, type Preferences } from '@/domain/schemas';

interface ResolvedLocale {
  language: Language;
  /** The BCP 47 tag for dates and numbers. */
  locale: string;
}

function findSupportedLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => languageTag.split('-')[0] === language);
}

/** Combines the chosen language, or the device's first supported one, with the device's region. */
export function resolveLocale(
  preference: Preferences['language'],
  deviceLanguageTags: string[],
): ResolvedLocale {
  const [deviceLanguage = 'en'] = deviceLanguageTags.flatMap(
    (tag) => findSupportedLanguage(tag) ?? [],
  );
  const language = preference === 'system' ? deviceLanguage : preference;
  const region = deviceLanguageTags[0]
    ?.split('-')
    .find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
  return { language, locale: region === undefined ? language : `${language}-${region}` };
}
