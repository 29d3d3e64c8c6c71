import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { renderComponent } from '@/src/testing/render-component';

import { Avatar } from './avatar';

const INCLUDING_DECORATIVE = { includeHiddenElements: true };

test.each([
  ['  noora al saleh ', 'NA'],
  ['Omar', 'O'],
  ['نورة صالح', 'ن'],
])('the initials of "%s" are %s', (name, expectedInitials) => {
  renderComponent(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, INCLUDING_DECORATIVE)).toBeOnTheScreen();
});

test('initials replace an image that fails to load', () => {
  renderComponent(<Avatar name="Noora Saleh" imageUrl="https://example.test/broken.jpg" />);

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.getByText('NS', INCLUDING_DECORATIVE)).toBeOnTheScreen();
});

test('a new image is tried after another one failed', () => {
  renderComponent(<Avatar name="Noora Saleh" imageUrl="https://example.test/broken.jpg" />);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  screen.rerender(<Avatar name="Noora Saleh" imageUrl="https://example.test/new.jpg" />);

  expect(screen.queryByText('NS', INCLUDING_DECORATIVE)).toBeNull();
});
