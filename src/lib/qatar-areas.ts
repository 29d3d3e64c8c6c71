import type { Language, LocalizedText } from './language';
import { matchesSearch } from './search-text';

const MAX_SUGGESTION_COUNT = 6;

/** An unofficial list, so any other text is valid too. The first entries are suggested for an empty field. */
const QATAR_AREAS: LocalizedText[] = [
  { en: 'West Bay', ar: 'الخليج الغربي' },
  { en: 'Lusail', ar: 'لوسيل' },
  { en: 'The Pearl', ar: 'اللؤلؤة' },
  { en: 'Al Sadd', ar: 'السد' },
  { en: 'Msheireb', ar: 'مشيرب' },
  { en: 'Al Wakrah', ar: 'الوكرة' },
  { en: 'Abu Hamour', ar: 'أبو هامور' },
  { en: 'Ain Khaled', ar: 'عين خالد' },
  { en: 'Al Aziziya', ar: 'العزيزية' },
  { en: 'Al Bidda', ar: 'البدع' },
  { en: 'Al Dafna', ar: 'الدفنة' },
  { en: 'Al Gharrafa', ar: 'الغرافة' },
  { en: 'Al Hilal', ar: 'الهلال' },
  { en: 'Al Kheesa', ar: 'الخيسة' },
  { en: 'Al Khor', ar: 'الخور' },
  { en: 'Al Luqta', ar: 'اللقطة' },
  { en: 'Al Mansoura', ar: 'المنصورة' },
  { en: 'Al Markhiya', ar: 'المرخية' },
  { en: 'Al Messila', ar: 'المسيلة' },
  { en: 'Al Nasr', ar: 'النصر' },
  { en: 'Al Shahaniya', ar: 'الشيحانية' },
  { en: 'Al Thumama', ar: 'الثمامة' },
  { en: 'Al Waab', ar: 'الوعب' },
  { en: 'Al Wukair', ar: 'الوكير' },
  { en: 'Bani Hajer', ar: 'بني هاجر' },
  { en: 'Duhail', ar: 'دحيل' },
  { en: 'Education City', ar: 'المدينة التعليمية' },
  { en: 'Fereej Bin Mahmoud', ar: 'فريج بن محمود' },
  { en: 'Fereej Bin Omran', ar: 'فريج بن عمران' },
  { en: 'Industrial Area', ar: 'المنطقة الصناعية' },
  { en: 'Katara', ar: 'كتارا' },
  { en: 'Madinat Ash Shamal', ar: 'مدينة الشمال' },
  { en: 'Madinat Khalifa North', ar: 'مدينة خليفة الشمالية' },
  { en: 'Madinat Khalifa South', ar: 'مدينة خليفة الجنوبية' },
  { en: 'Mesaieed', ar: 'مسيعيد' },
  { en: 'Muaither', ar: 'معيذر' },
  { en: 'Najma', ar: 'نجمة' },
  { en: 'New Al Rayyan', ar: 'الريان الجديد' },
  { en: 'Nuaija', ar: 'نعيجة' },
  { en: 'Old Airport', ar: 'المطار العتيق' },
  { en: 'Onaiza', ar: 'عنيزة' },
  { en: 'Souq Waqif', ar: 'سوق واقف' },
  { en: 'Umm Ghuwailina', ar: 'أم غويلينة' },
  { en: 'Umm Salal', ar: 'أم صلال' },
];

/** Matches `query` in either language, and returns the names in `language`. */
export function suggestAreas(query: string, language: Language): string[] {
  return QATAR_AREAS.filter(({ en, ar }) => matchesSearch(en, query) || matchesSearch(ar, query))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((area) => area[language]);
}
