import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, sizes, spacing } from '@/src/theme/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/src/theme/typography';

export function StockButton({ productName, onPress }: { productName: string; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('stock.openFor', { product: productName })}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && interactionStyles.pressed]}
    >
      <Icon name="time-outline" size={18} color={colors.brandText} />
      <Text variant="pill" color={colors.brandText} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('stock.open')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.roundButton,
    minHeight: sizes.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderCurve: 'continuous',
    backgroundColor: colors.cream,
  },
});
