import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import type { DateTimePicker } from '@/src/services/date-time-picker';
import { ServicesContext, useServices } from '@/src/services/services-context';

import { createFakeDateTimePicker } from './fake-date-time-picker';
import { renderComponent } from './render-component';

export function PickerProvider({ picker, children }: PropsWithChildren<{ picker: DateTimePicker }>) {
  return <ServicesContext value={{ ...useServices(), dateTimePicker: picker }}>{children}</ServicesContext>;
}

/** Renders a component whose date and time fields open a fake dialog. */
export function renderWithPicker(element: ReactElement) {
  const picker = createFakeDateTimePicker();
  renderComponent(<PickerProvider picker={picker}>{element}</PickerProvider>);

  /** Opens the field that has `label`, and chooses `value`. Null cancels. */
  async function pickValue(label: string, value: string | null): Promise<void> {
    picker.open.mockResolvedValueOnce(value);
    fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label},`) }));
    await act(() => Promise.resolve());
  }

  return { picker, pickValue };
}
