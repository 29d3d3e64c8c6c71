import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderComponent } from '@/src/testing/render-component';

import { BackButton } from './back-button';

jest.mock('expo-router', () => ({ router: { canGoBack: jest.fn(), back: jest.fn(), replace: jest.fn() } }));

beforeEach(() => jest.clearAllMocks());

test('with history, the button returns to the previous screen', async () => {
  jest.mocked(router.canGoBack).mockReturnValue(true);
  renderComponent(<BackButton />);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(router.back).toHaveBeenCalledTimes(1);
});

test('without history, the button opens the home screen', async () => {
  jest.mocked(router.canGoBack).mockReturnValue(false);
  renderComponent(<BackButton />);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(router.replace).toHaveBeenCalledWith('/');
});
