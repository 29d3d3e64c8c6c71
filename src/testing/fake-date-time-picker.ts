import type { DialogPicker, PickerOptions } from '@/src/services/date-time-picker';

/** The user cancels, unless a test supplies the choice with `open.mockResolvedValueOnce('18:00')`. */
export function createFakeDateTimePicker() {
  return {
    presentation: 'dialog' as const,
    open: jest.fn((_options: PickerOptions): Promise<string | null> => Promise.resolve(null)),
  } satisfies DialogPicker;
}
