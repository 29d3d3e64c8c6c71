import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@/src/components/choice-row';
import { RowGroup } from '@/src/components/row-group';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeText } from '@/src/lib/language';
import { spacing } from '@/src/theme/spacing';

import type { OrderedProduct } from './stock-choices';

interface OrderedProductChoicesProps {
  product: OrderedProduct;
  selectedIds: string[];
  onToggle(id: string): void;
}

export function OrderedProductChoices({ product, selectedIds, onToggle }: OrderedProductChoicesProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <RowGroup>
      <ChoiceRow
        isMultiSelect
        title={localizeText(product.name, language)}
        detail={product.options.length > 0 ? t('stock.wholeProduct') : undefined}
        isSelected={selectedIds.includes(product.productId)}
        onPress={() => onToggle(product.productId)}
      />
      {product.options.map((option) => (
        <View key={option.id} style={styles.option}>
          <ChoiceRow
            isMultiSelect
            title={localizeText(option.name, language)}
            detail={localizeText(option.groupName, language)}
            isSelected={selectedIds.includes(option.id)}
            onPress={() => onToggle(option.id)}
          />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  option: { paddingStart: spacing.lg },
});
