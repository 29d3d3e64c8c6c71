import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/src/testing/render-component';

import { TextField } from './text-field';

test('a password is hidden at first', () => {
  renderComponent(<TextField label="Password" isPassword />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('the visibility button reveals the password', async () => {
  renderComponent(<TextField label="Password" isPassword />);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('an error replaces the hint', () => {
  renderComponent(<TextField label="Price" hint="In riyals" error="Enter a price" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a price');
  expect(screen.queryByText('In riyals')).toBeNull();
});

test('an e-mail address reads left to right at the start side of an Arabic form', () => {
  renderComponent(<TextField label="البريد" isLtr />, { language: 'ar' });

  expect(screen.getByLabelText('البريد')).toHaveStyle({ writingDirection: 'ltr', textAlign: 'right' });
});
