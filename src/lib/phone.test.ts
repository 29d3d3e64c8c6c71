import type { TFunction } from 'i18next';

import { createPhoneSchema } from './phone';

const schema = createPhoneSchema(((key: string) => key) as TFunction);

test.each([
  '44123456',
  '+974 4412 3456',
  '00974-4412-3456',
  '(974) 44123456',
  '٤٤١٢ ٣٤٥٦',
  '\u202A+974 4412 3456\u202C',
])('converts %p to E.164', (text) => {
  expect(schema.parse(text)).toBe('+97444123456');
});

test.each(['', '4412345', '441234567', '+971 4412 3456', 'call us'])('refuses %p', (text) => {
  expect(schema.safeParse(text).error?.issues).toMatchObject([{ message: 'forms.phoneInvalid' }]);
});
