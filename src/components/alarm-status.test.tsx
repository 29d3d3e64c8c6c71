import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { muteAlarm, resetAlarm, storeNewOrderIds } from '@/src/stores/alarm-store';
import { usePreferencesStore } from '@/src/stores/preferences-store';
import { renderComponent } from '@/src/testing/render-component';

import { AlarmStatus } from './alarm-status';

beforeEach(resetAlarm);

test('shows nothing without a new order', () => {
  renderComponent(<AlarmStatus />);

  expect(screen.queryByRole('button')).toBeNull();
});

test('mutes a ringing alarm', () => {
  storeNewOrderIds(['order-1']);
  renderComponent(<AlarmStatus />);

  fireEvent.press(screen.getByRole('button', { name: 'Mute for a minute' }));

  expect(screen.getByText('Muted for a minute')).toBeOnTheScreen();
});

test('says that a mute lasts while offline', () => {
  storeNewOrderIds(['order-1']);
  muteAlarm();
  onlineManager.setOnline(false);

  renderComponent(<AlarmStatus />);

  expect(screen.getByText('Muted while offline')).toBeOnTheScreen();
});

test('turns notifications back on', () => {
  usePreferencesStore.setState({ areNotificationsEnabled: false });
  renderComponent(<AlarmStatus />);

  fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));

  expect(usePreferencesStore.getState().areNotificationsEnabled).toBe(true);
});
