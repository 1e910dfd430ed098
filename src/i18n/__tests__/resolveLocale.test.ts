import { resolveLocale } from '../resolveLocale';

it.each([
  ['system', ['es-MX'], 'es-MX'],
  ['system', ['ca-ES', 'es-ES'], 'es-ES'],
  ['system', ['zh-Hans-CN'], 'en-CN'],
  ['system', ['es-419'], 'es-419'],
  ['es', ['en-US'], 'es-US'],
  ['en', ['es'], 'en'],
])(
  'resolves the preference %s on a device with %j to %s',
  (preference, languageTags, expectedLocale) => {
    expect(resolveLocale(preference, languageTags).locale).toBe(expectedLocale);
  },
);
