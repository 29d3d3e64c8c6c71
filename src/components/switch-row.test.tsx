import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/src/testing/render-component';

import { SwitchRow } from './switch-row';

test('a press on the title toggles the switch', async () => {
  const onValueChange = jest.fn();
  renderComponent(<SwitchRow title="Sound" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByText('Sound'));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('the row is one switch that reports its state', () => {
  renderComponent(<SwitchRow title="Sound" value onValueChange={jest.fn()} />);

  expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
});
