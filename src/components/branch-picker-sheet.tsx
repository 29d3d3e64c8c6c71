import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Branch } from '@/src/api/schema';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';

import { BranchStatePill } from './branch-state-pill';
import { ChoiceRow } from './choice-row';
import { RowGroup } from './row-group';
import { Sheet } from './sheet';

interface BranchPickerSheetProps {
  isVisible: boolean;
  branches: Branch[];
  selectedId: string | undefined;
  /** A choice that is listed before the branches. */
  leadingRow?: ReactNode;
  getDetail?: (branch: Branch) => string | undefined;
  onSelect: (branchId: string) => void;
  onClose: () => void;
}

export function BranchPickerSheet({
  branches,
  selectedId,
  leadingRow,
  getDetail,
  onSelect,
  ...sheetProps
}: BranchPickerSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Sheet {...sheetProps} title={t('common.chooseBranch')}>
      <RowGroup>
        {leadingRow}
        {branches.map((branch) => (
          <ChoiceRow
            key={branch.id}
            title={localizeName(branch, language)}
            detail={getDetail?.(branch)}
            trailing={<BranchStatePill openState={branch.openState} busyUntil={branch.busyUntil} />}
            isSelected={branch.id === selectedId}
            onPress={() => {
              onSelect(branch.id);
              sheetProps.onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
