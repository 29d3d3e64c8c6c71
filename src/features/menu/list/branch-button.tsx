import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useBranches } from '@/src/api/branches';
import type { Branch } from '@/src/api/schema';
import { BranchPickerSheet } from '@/src/components/branch-picker-sheet';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { selectBranch } from '@/src/stores/selection-store';
import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { sizes } from '@/src/theme/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/src/theme/typography';

/** Names the branch that the switches and counts apply to. With several branches, it opens the branch picker. */
export function BranchButton({ branch }: { branch: Branch }) {
  const { t } = useTranslation();
  const name = localizeName(branch, useLanguage());
  const branches = useBranches().data ?? [];
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const label = (
    <>
      <Icon name="storefront-outline" size={18} color={colors.brandText} />
      <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.name}>
        {name}
      </Text>
    </>
  );
  if (branches.length < 2) return <View style={styles.button}>{label}</View>;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('orders.changeBranch', { branch: name })}
        onPress={() => setIsPickerVisible(true)}
        style={({ pressed }) => [styles.button, pressed && interactionStyles.pressed]}
      >
        {label}
        <Icon name="chevron-down" size={16} />
      </Pressable>
      <BranchPickerSheet
        isVisible={isPickerVisible}
        branches={branches}
        selectedId={branch.id}
        onSelect={selectBranch}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
