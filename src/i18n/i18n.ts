import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from './languages';
import de from './locales/de.json';
import { en } from './locales/en';
import es from './locales/es.json';
import fr from './locales/fr.json';
import ja from './locales/ja.json';
import pl from './locales/pl.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

// With inline resources, `init` completes synchronously.
void i18n.use(initReactI18next).init({
  resources: { en, de, es, fr, pl, ja } satisfies Record<Language, ResourceLanguage>,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  // Values are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});
