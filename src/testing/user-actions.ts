import { fireEvent, screen, within } from '@testing-library/react-native';
import type { Role } from 'react-native';

import { advanceTime } from './render-app';

export async function pressElement(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement('button', name);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pressSheetButton(sheetTitle: string | RegExp, name: string | RegExp): Promise<void> {
  fireEvent.press(within(screen.getByLabelText(sheetTitle)).getByRole('button', { name }));
  await advanceTime();
}
