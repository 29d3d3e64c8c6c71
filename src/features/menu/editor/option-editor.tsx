import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { FormTextField } from '@/src/components/form-text-field';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { TextLink } from '@/src/components/text-link';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateLtr } from '@/src/lib/bidi';
import { getOtherLanguage, localizeName, type Language } from '@/src/lib/language';
import { formatMoney, isZeroAmount } from '@/src/lib/money';
import { parseMoneyInput } from '@/src/lib/money-input';
import { NAME_FIELDS } from '@/src/lib/text-rules';
import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, sizes, spacing } from '@/src/theme/spacing';

import type { OptionDraft } from './product-schema';
import { useProductFields, type GroupPath } from './use-product-fields';

interface OptionFieldsProps {
  groupPath: GroupPath;
  index: number;
  /** Undefined for the only option of a group. */
  onRemove?(): void;
}

interface OptionEditorProps extends OptionFieldsProps {
  option: OptionDraft;
  isInitiallyExpanded: boolean;
  hasError: boolean;
}

function OptionFields({ groupPath, index, onRemove }: OptionFieldsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, revalidateFields } = useProductFields();
  const path = `${groupPath}.options.${index}` as const;
  const number = index + 1;

  const renderNameField = (fieldLanguage: Language) => (
    <FormTextField
      control={control}
      name={`${path}.${NAME_FIELDS[fieldLanguage]}`}
      label={t(`product.options.name.${fieldLanguage}`, { number })}
      autoCorrect={false}
      onChangeText={() => revalidateFields(`${path}.${NAME_FIELDS[language]}`)}
      containerStyle={styles.name}
    />
  );

  return (
    <View style={[styles.tile, styles.fields]}>
      <View style={styles.line}>
        {renderNameField(language)}
        <FormTextField
          control={control}
          name={`${path}.priceDeltaQar`}
          label={t('product.options.price')}
          aria-label={t('product.options.priceLabel', { number })}
          unit={t('product.currency')}
          placeholder="0.00"
          keyboardType="decimal-pad"
          isLtr
          style={styles.priceInput}
          containerStyle={styles.price}
        />
      </View>
      <View style={styles.line}>
        {renderNameField(getOtherLanguage(language))}
        <View style={[styles.price, styles.removal]}>
          {onRemove && (
            <TextLink
              tone="error"
              icon="close"
              label={t('product.options.remove')}
              accessibilityLabel={t('product.options.removeLabel', { number })}
              onPress={onRemove}
            />
          )}
        </View>
      </View>
    </View>
  );
}

/** A collapsed option mounts no input and has no form subscription, which keeps a group of 100 responsive. */
export function OptionEditor({ option, isInitiallyExpanded, hasError, ...fieldProps }: OptionEditorProps) {
  const { t } = useTranslation();
  const name = localizeName(option, useLanguage());
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded || name === '');
  if (hasError && !isExpanded) setIsExpanded(true);
  if (isExpanded) return <OptionFields {...fieldProps} />;

  const price = parseMoneyInput(option.priceDeltaQar);
  const priceText = 'amountQar' in price ? formatMoney(price.amountQar) : option.priceDeltaQar;
  return (
    <Pressable
      role="button"
      aria-expanded={false}
      onPress={() => setIsExpanded(true)}
      style={({ pressed }) => [styles.tile, styles.summary, pressed && interactionStyles.pressed]}
    >
      <Text variant="rowTitle" style={styles.name}>
        {name}
      </Text>
      <Text variant="detail">{isZeroAmount(priceText) ? t('product.options.free') : isolateLtr(`+${priceText}`)}</Text>
      <Icon name="create-outline" size={18} color={colors.tertiary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 10, borderRadius: radii.note, borderCurve: 'continuous', backgroundColor: colors.readOnlyFill },
  fields: { gap: spacing.sm },
  summary: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 3 },
  price: { flex: 2 },
  priceInput: { paddingHorizontal: spacing.sm },
  removal: { justifyContent: 'flex-end' },
});
