import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BranchPickerSheet } from '@/src/components/branch-picker-sheet';
import { ChoiceRow } from '@/src/components/choice-row';
import { PillButton } from '@/src/components/pill-button';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';

import type { ReportFilterState } from './use-report-filters';

export function BranchFilter({ branches, branch, setBranchId }: ReportFilterState) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const branchName = branch ? localizeName(branch, language) : t('orders.allBranches');

  function showAllBranches(): void {
    setBranchId(undefined);
    setIsPickerVisible(false);
  }

  return (
    <>
      <PillButton
        icon="storefront-outline"
        label={branchName}
        accessibilityLabel={t('orders.changeBranch', { branch: branchName })}
        onPress={() => setIsPickerVisible(true)}
      />
      <BranchPickerSheet
        isVisible={isPickerVisible}
        branches={branches}
        selectedId={branch?.id}
        leadingRow={<ChoiceRow title={t('orders.allBranches')} isSelected={!branch} onPress={showAllBranches} />}
        onSelect={setBranchId}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
