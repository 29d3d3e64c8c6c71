export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language is named in its own script, whatever the interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ar: 'العربية' };

export type LocalizedText = Record<Language, string>;

export function getOtherLanguage(language: Language): Language {
  return language === 'en' ? 'ar' : 'en';
}

/** Returns the text in `language`, or in the other language when that one is empty. */
export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] || text[getOtherLanguage(language)];
}

export function localizeName(record: { nameEn: string; nameAr: string }, language: Language): string {
  return localizeText({ en: record.nameEn, ar: record.nameAr }, language);
}
