import { useTranslation } from 'react-i18next';

import type { Branch, Product, VariantGroup } from '@/src/api/schema';
import { Note } from '@/src/components/note';
import { RowGroup } from '@/src/components/row-group';
import { Sheet } from '@/src/components/sheet';
import { useAnnouncement } from '@/src/components/use-announcement';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { listBlockingGroups } from '@/src/lib/stock';
import { useIsOnline } from '@/src/lib/use-is-online';

import { StockRow } from './stock-row';

interface StockSheetProps {
  product: Product;
  branch: Branch;
  isVisible: boolean;
  onClose(): void;
}

/** Switches `product` and its options off and on at `branch`. Every change is saved at once. */
export function StockSheet({ product, branch, isVisible, onClose }: StockSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const blockingText = listBlockingGroups(product, branch.id)
    .map((group) => t('stock.groupNeeds', { group: getGroupName(group), count: group.min }))
    .join('\n');
  useAnnouncement(isVisible ? blockingText : undefined);

  function getGroupName(group: VariantGroup): string {
    return isolateText(localizeName(group, language));
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={localizeName(product, language)}
      subtitle={t('stock.atBranch', { branch: isolateText(localizeName(branch, language)) })}
      footer={blockingText ? <Note tone="error" text={blockingText} /> : undefined}
    >
      {!isOnline && <Note tone="neutral" icon="cloud-offline-outline" text={t('components.offline')} />}
      <RowGroup>
        <StockRow product={product} branchId={branch.id} />
      </RowGroup>
      {product.variantGroups.map((group) => (
        <RowGroup
          key={group.id}
          label={group.required ? t('stock.requiredGroup', { group: getGroupName(group) }) : getGroupName(group)}
        >
          {group.options.map((option) => (
            <StockRow key={option.id} product={product} option={option} branchId={branch.id} />
          ))}
        </RowGroup>
      ))}
    </Sheet>
  );
}
