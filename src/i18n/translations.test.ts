import { ar } from './ar';
import { en } from './en';
import { i18n } from './i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const ARABIC_PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

function flattenTranslations(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTranslations(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = ''): string[] {
  return (text.match(/{{\w+}}/g) ?? []).filter((placeholder) => placeholder !== '{{count}}').sort();
}

const englishTexts = new Map(flattenTranslations(en));
const arabicTexts = new Map(flattenTranslations(ar));

test('Arabic has every English key, with all six plural forms', () => {
  const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key) ? ARABIC_PLURAL_FORMS.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : [key],
  );

  expect(new Set(arabicTexts.keys())).toEqual(new Set(expectedKeys));
});

test('each Arabic text has the placeholders of its English text', () => {
  const differingKeys = [...arabicTexts].filter(
    ([key, text]) =>
      String(listPlaceholders(text)) !==
      String(listPlaceholders(englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')))),
  );

  expect(differingKeys).toEqual([]);
});

test('Arabic texts use Western digits', () => {
  expect([...arabicTexts].filter(([, text]) => /[٠-٩]/.test(text))).toEqual([]);
});

test.each([
  [2, 'منتجان'],
  [3, '3 منتجات'],
  [11, '11 منتجًا'],
])('a count of %i selects its Arabic plural form', (count, expectedText) => {
  expect(i18n.t('orders.itemCount', { count, lng: 'ar' })).toBe(expectedText);
});
