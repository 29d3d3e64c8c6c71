import type { DateTimePicker, PickerViewProps } from '@/src/services/date-time-picker';

import { CalendarView } from './date-time-picker-calendar';
import { ClockView } from './date-time-picker-clock';

function PickerView(props: PickerViewProps) {
  return props.mode === 'time' ? <ClockView {...props} /> : <CalendarView {...props} />;
}

export const dateTimePicker: DateTimePicker = { presentation: 'inline', View: PickerView };
