import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBranches } from '@/src/api/branches';
import type { Membership } from '@/src/api/schema';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { formatBranchNames } from '@/src/i18n/format-branch-names';
import { useLanguage } from '@/src/i18n/use-language';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

export function AssignedBranches({ role, branchIds }: Pick<Membership, 'role' | 'branchIds'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const branches = useBranches().data?.filter(({ id }) => branchIds.includes(id)) ?? [];
  // Archiving a branch can leave a manager or a staff member without any.
  const assignedNames = branchIds.length === 0 ? t('team.noAssignedBranch') : formatBranchNames(branches, language);
  const names = role === 'owner' ? t('team.allBranches') : assignedNames;

  if (!names) return null;
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name="storefront-outline" size={14} color={colors.tertiary} />
      </View>
      <Text variant="detail" style={styles.names}>
        {names}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: 2 },
  names: { flex: 1 },
});
