import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Initializes the global i18next instance synchronously from the bundled translations. */
export function initializeI18n(): void {
  if (i18next.isInitialized) return;
  void i18next.use(initReactI18next).init({
    resources: { en: { translation: en }, es: { translation: es } },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text, and printouts escape in their own templates.
    interpolation: { escapeValue: false },
  });
}
