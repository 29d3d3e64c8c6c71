import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSaveAvailability } from '@/src/api/availability';
import { useBranches } from '@/src/api/branches';
import type { Order } from '@/src/api/schema';
import { Button } from '@/src/components/button';
import { ButtonRow } from '@/src/components/button-row';
import { FieldError } from '@/src/components/field-error';
import { Note } from '@/src/components/note';
import { Sheet } from '@/src/components/sheet';
import { showToast } from '@/src/components/show-toast';
import { StockDurationChips } from '@/src/components/stock-duration-chips';
import { Text } from '@/src/components/text';
import { useActionSubmit } from '@/src/components/use-action-submit';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateLtr, isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { hasErrorStatus } from '@/src/lib/request-errors';
import { getServerTime } from '@/src/lib/server-clock';
import { getStockExpiry, type StockDuration } from '@/src/lib/stock-duration';

import { OrderedProductChoices } from './ordered-product-choices';
import { listOrderedProducts, listStockChoices } from './stock-choices';

interface OutOfStockSheetProps {
  order: Order;
  isVisible: boolean;
  onClose(): void;
}

/** An item that was deleted from the menu since the order cannot be ordered either. */
function ignoreDeletedItem(error: unknown): void {
  if (!hasErrorStatus(error, 404)) throw error;
}

/** Switches the chosen products and options of a rejected `order` off, at the branch of that order. */
export function OutOfStockSheet({ order, isVisible, onClose }: OutOfStockSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const branch = useBranches().data?.find(({ id }) => id === order.branchId);
  const saveAvailability = useSaveAvailability();
  const products = listOrderedProducts(order.items);
  const choices = listStockChoices(products);
  const [selectedIds, setSelectedIds] = useState(choices.length === 1 ? choices.map(({ id }) => id) : []);
  const [duration, setDuration] = useState<StockDuration>('tomorrow');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const submitProps = useActionSubmit(switchOffSelection);
  const isSelectionMissing = hasSubmitted && selectedIds.length === 0;

  function toggleChoice(id: string): void {
    setSelectedIds((ids) => (ids.includes(id) ? ids.filter((selectedId) => selectedId !== id) : [...ids, id]));
  }

  async function switchOffSelection(): Promise<void> {
    setHasSubmitted(true);
    if (selectedIds.length === 0) return;
    const { workspaceId, branchId } = order;
    const availability = { available: false, unavailableUntil: getStockExpiry(duration, getServerTime()) };
    const writes = choices
      .filter(({ id }) => selectedIds.includes(id))
      .map(({ productId, optionId }) => saveAvailability({ workspaceId, branchId, productId, optionId }, availability));
    await Promise.all(writes.map((write) => write.catch(ignoreDeletedItem)));
    onClose();
    showToast({ tone: 'success', title: t('stock.afterReject.done', { count: selectedIds.length }) });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('stock.afterReject.title')}
      subtitle={branch && t('stock.atBranch', { branch: isolateText(localizeName(branch, language)) })}
      footer={
        <>
          <FieldError message={isSelectionMissing ? t('stock.afterReject.selectionRequired') : undefined} />
          <View>
            <Text variant="label">{t('stock.switchOffFor')}</Text>
            <StockDurationChips label={t('stock.switchOffFor')} value={duration} onChange={setDuration} />
          </View>
          <ButtonRow>
            <Button variant="tonal" label={t('stock.afterReject.skip')} onPress={onClose} />
            <Button label={t('stock.afterReject.confirm')} {...submitProps} />
          </ButtonRow>
        </>
      }
    >
      <Note text={t('stock.afterReject.message', { code: isolateLtr(order.code) })} />
      {products.map((product) => (
        <OrderedProductChoices
          key={product.productId}
          product={product}
          selectedIds={selectedIds}
          onToggle={toggleChoice}
        />
      ))}
    </Sheet>
  );
}
