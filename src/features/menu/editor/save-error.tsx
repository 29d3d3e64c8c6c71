import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/banner';
import { Text } from '@/src/components/text';

import type { ProductDraft } from './product-schema';

/** Belongs in the save bar, because the cause of a failed save can be outside the visible part of the form. */
export function SaveError({ errors }: { errors: FieldErrors<ProductDraft> }) {
  const { t } = useTranslation();
  if (errors.root?.message) return <Banner tone="error" title={errors.root.message} />;
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="error" align="center">
      {t('product.errors.form')}
    </Text>
  );
}
