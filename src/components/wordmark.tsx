import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

/** A logotype, so it ignores the system font size. */
export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.wordmark}>
      <Text variant="screenTitle" allowFontScaling={false}>
        {t('components.brandName')}
      </Text>
      <Text variant="link" allowFontScaling={false}>
        {t('components.brandSuffix')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
