import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/src/testing/render-component';

import { SearchField } from './search-field';

test('the clear button empties the search', async () => {
  const onChangeText = jest.fn();
  renderComponent(<SearchField value="karak" onChangeText={onChangeText} placeholder="Search" />);

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('an empty search has no clear button', () => {
  renderComponent(<SearchField value="" onChangeText={jest.fn()} placeholder="Search" />);

  expect(screen.queryByRole('button')).toBeNull();
});
