import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '@/src/testing/render-component';

import { OfflineBar } from './offline-bar';

beforeEach(() => onlineManager.setOnline(true));

test('nothing is shown while online', () => {
  renderComponent(<OfflineBar />);

  expect(screen.queryByText('Offline')).toBeNull();
});

test('the bar appears when the connection is lost', () => {
  renderComponent(<OfflineBar />);

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
