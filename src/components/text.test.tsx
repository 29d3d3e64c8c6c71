import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/src/testing/render-component';

import { Text } from './text';

test('Latin text uses Kanit in the Arabic interface', () => {
  renderComponent(<Text>Burger</Text>, { language: 'ar' });

  expect(screen.getByText('Burger')).toHaveStyle({ fontFamily: 'Kanit_400Regular' });
});

test('Arabic text uses Readex Pro and reads right to left in the English interface', () => {
  renderComponent(<Text>بدون بصل!</Text>);

  expect(screen.getByText('بدون بصل!')).toHaveStyle({ fontFamily: 'ReadexPro_400Regular', writingDirection: 'rtl' });
});

test('an Arabic title has no letter spacing', () => {
  renderComponent(<Text variant="screenTitle">الطلبات</Text>, { language: 'ar' });

  expect(screen.getByText('الطلبات')).not.toHaveStyle({ letterSpacing: -0.3 });
});

test('an Arabic sentence that starts with a Latin code reads right to left', () => {
  renderComponent(<Text>A-1042 جاهز</Text>, { language: 'ar' });

  expect(screen.getByText('\u200FA-1042 جاهز')).toHaveStyle({ writingDirection: 'rtl' });
});

test('an English sentence that starts with an Arabic name reads left to right', () => {
  renderComponent(<Text>مريم accepted</Text>);

  expect(screen.getByText('\u200Eمريم accepted')).toHaveStyle({ writingDirection: 'ltr' });
});

test('an isolated code does not affect the direction of its sentence', () => {
  renderComponent(<Text>{'\u2066A-1042\u2069 جاهز'}</Text>, { language: 'ar' });

  expect(screen.getByText('\u2066A-1042\u2069 جاهز')).toHaveStyle({ writingDirection: 'rtl' });
});

test('a phone number reads left to right in the Arabic interface', () => {
  renderComponent(<Text isLtr>+974 4412 3456</Text>, { language: 'ar' });

  expect(screen.getByText('+974 4412 3456')).toHaveStyle({ writingDirection: 'ltr' });
});
