export const LANGUAGES = ['en', 'de', 'es', 'fr', 'pl', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name for itself; never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  pl: 'Polski',
  ja: '日本語',
};

export function getLanguageSubtag(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** Returns the first supported language in `languageTags`, or English. */
export function findSupportedLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.flatMap(languageTag =>
    LANGUAGES.filter(language => language === getLanguageSubtag(languageTag)),
  );
  return supportedLanguages[0] ?? 'en';
}
