import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/src/lib/duration';
import { buildOrder } from '@/src/testing/factories';
import { neverRespond } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp } from '@/src/testing/render-app';

const SAVE_DELAY_MS = 3000;

test('an online start shows the cached orders before the first response arrives', async () => {
  installFakeRestaurant({ orders: [buildOrder()] });
  await renderApp();
  await advanceTime(SAVE_DELAY_MS);
  screen.unmount();
  await advanceTime(10 * MINUTE_MS);
  globalThis.fetch = jest.fn(neverRespond);

  await renderApp({ isOnline: true });

  expect(globalThis.fetch).toHaveBeenCalled();
  expect(screen.getByRole('link')).toHaveTextContent(/Maryam/);
});
