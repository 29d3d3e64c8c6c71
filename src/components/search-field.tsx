import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii } from '@/src/theme/spacing';

import { IconButton } from './icon-button';
import { InputBox } from './input-box';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChangeText, placeholder, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" label={t('components.clearSearch')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.full },
});
