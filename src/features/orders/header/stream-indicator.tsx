import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useStreamStore } from '@/src/stores/stream-store';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/src/theme/typography';

export function StreamIndicator() {
  const { t } = useTranslation();
  const language = useLanguage();
  const status = useStreamStore((stream) => stream.status);
  // The offline bar already explains the missing connection.
  if (!useIsOnline()) return null;

  return (
    <View accessible role="status" style={styles.indicator}>
      <Icon name={status === 'live' ? 'radio-outline' : 'sync-outline'} size={16} color={colors.onBrand} />
      <Text
        variant="pill"
        color={colors.onBrand}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        numberOfLines={2}
        adjustsFontSizeToFit
        style={language === 'ar' && styles.wrappedLabel}
      >
        {t(`orders.stream.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // The longest Arabic status wraps, which leaves room for today's sales at 360 points.
  wrappedLabel: { maxWidth: 60 },
});
