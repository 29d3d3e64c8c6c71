import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProducts } from '@/src/api/products';
import type { VariantGroup } from '@/src/api/schema';
import { EmptyState } from '@/src/components/empty-state';
import { Note } from '@/src/components/note';
import { Row } from '@/src/components/row';
import { RowGroup } from '@/src/components/row-group';
import { SearchField } from '@/src/components/search-field';
import { Sheet } from '@/src/components/sheet';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { matchesSearch } from '@/src/lib/search-text';

import { formatGroupSummary } from './group-texts';

/** A sheet is not virtualized, and a menu can have thousands of groups. */
const MAX_RESULT_COUNT = 30;

interface GroupSearchProps {
  excludedProductId?: string;
  onSelect(group: VariantGroup): void;
}

interface CopyGroupSheetProps extends GroupSearchProps {
  isVisible: boolean;
  onClose(): void;
}

function GroupSearch({ excludedProductId, onSelect }: GroupSearchProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const sources = (useProducts().data ?? [])
    .filter(({ id }) => id !== excludedProductId)
    .flatMap((product) => product.variantGroups.map((group) => ({ product, group })));
  const matches = sources.filter(({ product, group }) =>
    [product.nameEn, product.nameAr, group.nameEn, group.nameAr].some((name) => matchesSearch(name, query)),
  );

  if (sources.length === 0) return <EmptyState illustration="menu" title={t('product.copy.none')} />;
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('product.copy.search')} />
      {matches.length === 0 ? (
        <EmptyState illustration="search" title={t('product.copy.noResult')} />
      ) : (
        <RowGroup>
          {matches.slice(0, MAX_RESULT_COUNT).map(({ product, group }) => (
            <Row
              key={group.id}
              title={localizeName(group, language)}
              detail={t('product.summaryPair', {
                first: isolateText(localizeName(product, language)),
                second: formatGroupSummary(t, group.required, group.options.length),
              })}
              onPress={() => onSelect(group)}
            />
          ))}
        </RowGroup>
      )}
      {matches.length > MAX_RESULT_COUNT && (
        <Note text={t('product.copy.truncated', { shown: MAX_RESULT_COUNT, total: matches.length })} />
      )}
    </>
  );
}

export function CopyGroupSheet({ isVisible, onClose, ...searchProps }: CopyGroupSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('product.copy.title')}
      subtitle={t('product.copy.subtitle')}
    >
      <GroupSearch {...searchProps} />
    </Sheet>
  );
}
