import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import type { Language } from '@/src/lib/language';

const LANGUAGE_STORAGE_KEY = 'language';

/** The language that the user chose, or the device's until they choose one. */
export async function loadLanguage(): Promise<Language> {
  const languageCode = (await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY)) ?? getLocales()[0].languageCode;
  return languageCode === 'ar' ? 'ar' : 'en';
}

export function saveLanguage(language: Language): Promise<void> {
  return AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language);
}
