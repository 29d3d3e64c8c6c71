import { suggestAreas } from './qatar-areas';

test('ignores letter case', () => {
  expect(suggestAreas('WAK', 'en')).toEqual(['Al Wakrah']);
});

test('ignores diacritics and alef variants', () => {
  expect(suggestAreas('اُم صلال', 'ar')).toEqual(['أم صلال']);
});

test('answers in the interface language whatever the language of the query', () => {
  expect(suggestAreas('lusail', 'ar')).toEqual(['لوسيل']);
});

test('suggests at most six areas', () => {
  expect(suggestAreas('al', 'en')).toHaveLength(6);
});
