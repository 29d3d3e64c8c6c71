import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CollapsibleFormCard } from '@/src/components/form-card';
import { FormTextField } from '@/src/components/form-text-field';
import { NamePairFields } from '@/src/components/name-pair-fields';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateLtr, isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { formatMoney } from '@/src/lib/money';
import { parseMoneyInput } from '@/src/lib/money-input';

import { useProductFields } from './use-product-fields';

export function DetailsCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = useProductFields();
  const { errors } = useFormState({ control });
  const [nameEn, nameAr, priceText] = useWatch({ control, name: ['nameEn', 'nameAr', 'priceQar'] });
  const name = isolateText(localizeName({ nameEn, nameAr }, language) || t('product.details.empty'));
  const price = parseMoneyInput(priceText);

  return (
    <CollapsibleFormCard
      title={t('product.details.title')}
      icon="restaurant-outline"
      summary={
        'amountQar' in price
          ? t('product.summaryPair', { first: name, second: isolateLtr(formatMoney(price.amountQar)) })
          : name
      }
      hasError={!!(errors.nameEn ?? errors.nameAr ?? errors.priceQar)}
    >
      <NamePairFields />
      <FormTextField
        control={control}
        name="priceQar"
        label={t('product.details.price')}
        unit={t('product.currency')}
        placeholder="0.00"
        keyboardType="decimal-pad"
        isLtr
      />
    </CollapsibleFormCard>
  );
}
