import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme/colors';

import { Text } from './text';

/** A logotype, so it ignores the system font size. */
export function Wordmark({ isOnBrand }: { isOnBrand?: boolean }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.wordmark}>
      <Text variant="screenTitle" color={isOnBrand ? colors.onBrand : undefined} allowFontScaling={false}>
        {t('components.brandName')}
      </Text>
      <Text variant="link" color={isOnBrand ? colors.peach : undefined} allowFontScaling={false}>
        {t('components.brandSuffix')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
