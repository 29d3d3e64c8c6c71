import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useLanguage } from '@/src/i18n/use-language';
import type { PickerOptions } from '@/src/services/date-time-picker';
import { useServices } from '@/src/services/services-context';

import { Button } from './button';
import { Sheet } from './sheet';
import { showErrorToast } from './show-error-toast';

/** Opens the system's picker. The caller renders `pickerSheet`, which presents a picker that is not a dialog. */
export function useDateTimePicker(title: string, options: PickerOptions, onChange: (value: string) => void) {
  const { t } = useTranslation();
  const language = useLanguage();
  const picker = useServices().dateTimePicker;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [draft, setDraft] = useState(options.value);

  function openPicker(): void {
    Keyboard.dismiss();
    if (picker.presentation === 'inline') {
      setDraft(options.value);
      setIsSheetVisible(true);
      return;
    }
    picker.open(options).then(
      (value) => value !== null && onChange(value),
      (error: unknown) => showErrorToast(error, openPicker),
    );
  }

  function confirmDraft(): void {
    setIsSheetVisible(false);
    onChange(draft);
  }

  const pickerSheet = picker.presentation === 'inline' && (
    <Sheet
      isVisible={isSheetVisible}
      onClose={() => setIsSheetVisible(false)}
      title={title}
      footer={<Button label={t('common.ok')} onPress={confirmDraft} />}
    >
      <picker.View {...options} value={draft} language={language} onChange={setDraft} />
    </Sheet>
  );
  return { openPicker, pickerSheet };
}
