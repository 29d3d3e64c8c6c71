import type { ComponentType } from 'react';

import type { Language } from '@/src/lib/language';

/** Values are `HH:MM` in `time` mode and `YYYY-MM-DD` in `date` mode. They have no time zone, so none can shift them. */
export interface PickerOptions {
  mode: 'time' | 'date';
  /** Must lie within `minimumDate` and `maximumDate`, which are inclusive. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
}

export interface PickerViewProps extends PickerOptions {
  language: Language;
  onChange(value: string): void;
}

/** A system dialog with its own buttons. */
export interface DialogPicker {
  presentation: 'dialog';
  /** Resolves to null when the user cancels. */
  open(options: PickerOptions): Promise<string | null>;
}

/** A control that the app presents and confirms. */
export interface InlinePicker {
  presentation: 'inline';
  View: ComponentType<PickerViewProps>;
}

export type DateTimePicker = DialogPicker | InlinePicker;
