import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/src/testing/render-component';

import { Button } from './button';

test('a press calls onPress without arguments', async () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Accept" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Accept' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each(['isBusy', 'disabled'])('a button with %s ignores presses', async (propName) => {
  const onPress = jest.fn();
  renderComponent(<Button label="Accept" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Accept' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a busy button keeps its label', () => {
  renderComponent(<Button label="Accept" onPress={jest.fn()} isBusy />);

  expect(screen.getByRole('button', { busy: true })).toHaveTextContent('Accept');
});
