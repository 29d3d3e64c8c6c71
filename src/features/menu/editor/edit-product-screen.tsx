import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditProductForm } from './edit-product-form';
import { EditorLoader } from './editor-loader';

export function EditProductScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorLoader key={id} title={t('product.editTitle')} productId={id}>
      {({ product, ...data }) => product && <EditProductForm product={product} {...data} />}
    </EditorLoader>
  );
}
