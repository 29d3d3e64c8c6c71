const ARABIC_DIACRITICS_AND_TATWEEL = /[\u064B-\u065F\u0670\u0640]/g;
const ALEF_VARIANTS = /[أإآٱ]/g;

function normalizeSearchText(text: string): string {
  return text.trim().toLowerCase().replace(ARABIC_DIACRITICS_AND_TATWEEL, '').replace(ALEF_VARIANTS, 'ا');
}

/** Ignores letter case, Arabic diacritics and alef variants. */
export function matchesSearch(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
