import { screen } from '@testing-library/react-native';

import { neverRespond } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { renderApp } from '@/src/testing/render-app';
import { pressButton } from '@/src/testing/user-actions';

test('leaving during a photo upload asks first', async () => {
  installFakeRestaurant().setRoute('POST /media', neverRespond);
  await renderApp({ path: '/profile' });
  await pressButton('Choose: Profile photo');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
