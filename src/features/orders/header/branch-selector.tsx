import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useBranches } from '@/src/api/branches';
import type { Branch } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { BranchPickerSheet } from '@/src/components/branch-picker-sheet';
import { ChoiceRow } from '@/src/components/choice-row';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { selectAllBranches, selectBranch } from '@/src/stores/selection-store';
import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { sizes, spacing } from '@/src/theme/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/src/theme/typography';

import { useNewOrders } from '../use-new-orders';

const LINE_PROPS = { color: colors.onBrand, numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

/** The restaurant and branch names. With several branches, pressing them opens the branch picker. */
export function BranchSelector({ branch }: { branch: Branch | undefined }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const workspace = useWorkspace();
  const branches = useBranches().data ?? [];
  const newOrders = useNewOrders();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const hasChoice = branches.length > 1;
  const branchName = branch ? localizeName(branch, language) : t('orders.allBranches');

  function describeNewOrders({ id }: Branch): string | undefined {
    const count = newOrders.filter((order) => order.branchId === id).length;
    return count > 0 ? t('orders.newCount', { count }) : undefined;
  }

  function showAllBranches(): void {
    selectAllBranches();
    setIsPickerVisible(false);
  }

  const names = (
    <>
      <Text variant="itemTitle" role="heading" {...LINE_PROPS}>
        {localizeName(workspace, language)}
      </Text>
      {branches.length > 0 && (
        <View style={styles.branch}>
          <Text variant="rowTitle" {...LINE_PROPS} style={styles.branchName}>
            {branchName}
          </Text>
          {hasChoice && <Icon name="chevron-down" size={16} color={colors.onBrand} />}
        </View>
      )}
    </>
  );
  if (!hasChoice) return <View style={styles.names}>{names}</View>;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('orders.changeBranch', { branch: branchName })}
        onPress={() => setIsPickerVisible(true)}
        style={({ pressed }) => [styles.names, pressed && interactionStyles.pressed]}
      >
        {names}
      </Pressable>
      <BranchPickerSheet
        isVisible={isPickerVisible}
        branches={branches}
        selectedId={branch?.id}
        leadingRow={<ChoiceRow title={t('orders.allBranches')} isSelected={!branch} onPress={showAllBranches} />}
        getDetail={describeNewOrders}
        onSelect={selectBranch}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  branch: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  branchName: { flexShrink: 1 },
});
