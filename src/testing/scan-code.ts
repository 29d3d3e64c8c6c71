import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Shows `payload` to the fake camera for `frameCount` consecutive frames. */
export async function scanCode(payload: string, frameCount = 1): Promise<void> {
  const camera = screen.getByTestId('camera');
  for (let frame = 0; frame < frameCount; frame++) fireEvent(camera, 'scan', payload);
  await advanceTime();
}
