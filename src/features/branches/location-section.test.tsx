import { fireEvent, screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/src/lib/duration';
import { buildBranch } from '@/src/testing/factories';
import { installFakeBranches } from '@/src/testing/fake-branches';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { pressButton } from '@/src/testing/user-actions';

async function renderSection(branch = buildBranch()) {
  const api = installFakeBranches({ branches: [branch] });
  const { services } = await renderApp({ path: '/branches/branch-1?section=location' });
  return { api, ...services };
}

async function tapMap(lat: number, lng: number): Promise<void> {
  fireEvent(screen.getByTestId('map'), 'pinChange', { lat, lng });
  await advanceTime();
}

test('opening the map does not request the location', async () => {
  const { location } = await renderSection();

  expect(screen.getByText('No pin yet')).toBeOnTheScreen();
  expect(location.requestPosition).not.toHaveBeenCalled();
});

test('the position of the device places the pin and centres the map', async () => {
  const { mapPicker } = await renderSection();

  await pressButton('Use my location');

  expect(screen.getByText(/25.32250, 51.52680/)).toBeOnTheScreen();
  expect(mapPicker.centerOn).toHaveBeenCalledWith({ lat: 25.3225, lng: 51.5268 });
});

test('a denied location offers the settings', async () => {
  const { location, systemUi } = await renderSection();
  location.requestPosition.mockResolvedValue({ status: 'denied' });
  await pressButton('Use my location');

  await pressButton('Open settings');

  expect(systemUi.openSettings).toHaveBeenCalledTimes(1);
});

test('a failed location is explained', async () => {
  const { location } = await renderSection();
  location.requestPosition.mockRejectedValue(new Error('No position'));

  await pressButton('Use my location');

  expect(screen.getByText('Your location was not found')).toBeOnTheScreen();
});

test('a late position does not replace a pin that was placed by hand', async () => {
  const { location } = await renderSection();
  const result = { status: 'located', coordinates: { lat: 25, lng: 51 } } as const;
  location.requestPosition.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, SECOND_MS, result)));
  await pressButton('Use my location');
  await tapMap(25.4, 51.4);

  await advanceTime(SECOND_MS);

  expect(screen.getByText(/25.40000, 51.40000/)).toBeOnTheScreen();
});

test('a pin that moves along one axis saves both coordinates', async () => {
  const { api } = await renderSection(buildBranch({ lat: 25.3, lng: 51.5 }));
  await tapMap(25.3, 51.5123456);

  await pressButton('Save changes');

  expect(api.getUpdates()).toEqual([{ lat: 25.3, lng: 51.51235 }]);
});

test('removing the pin clears both coordinates', async () => {
  const { api } = await renderSection(buildBranch({ lat: 25.3, lng: 51.5 }));
  await pressButton('Remove pin');

  await pressButton('Save changes');

  expect(api.getUpdates()).toEqual([{ lat: null, lng: null }]);
});
