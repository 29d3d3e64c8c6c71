import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Membership } from '@/src/api/schema';
import { Avatar } from '@/src/components/avatar';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { AssignedBranches } from './assigned-branches';
import { cardRowStyles } from './card-row-styles';
import { RolePill } from './role-pill';

interface MemberRowProps {
  member: Membership;
  isCurrentUser: boolean;
  isFirst: boolean;
  isLast: boolean;
  /** In a grid, each member is a card of its own. */
  isStandalone: boolean;
}

export function MemberRow({ member, isCurrentUser, isFirst, isLast, isStandalone }: MemberRowProps) {
  const { t } = useTranslation();
  const rowStyle = [
    cardRowStyles.row,
    isFirst && cardRowStyles.first,
    isLast && cardRowStyles.last,
    isStandalone && styles.standalone,
  ];
  const content = (
    <>
      <Avatar name={member.displayName} imageUrl={member.photoUrl} seed={member.userId} />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
            {member.displayName}
          </Text>
          <RolePill role={member.role} />
        </View>
        {!!member.email && (
          <Text variant="detail" isLtr numberOfLines={1} ellipsizeMode="middle">
            {member.email}
          </Text>
        )}
        <AssignedBranches role={member.role} branchIds={member.branchIds} />
      </View>
      {isCurrentUser && <Text variant="pill">{t('team.you')}</Text>}
      {member.canEdit && <Icon name="chevron-forward" size={19} color={colors.tertiary} isDirectional />}
    </>
  );

  if (!member.canEdit) {
    return (
      <View accessible style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="link"
      onPress={() => router.navigate(`/team/${member.id}`)}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  standalone: { flexGrow: 1, marginBottom: spacing.md, borderTopWidth: 1, borderRadius: radii.card },
  pressed: { backgroundColor: colors.cream },
  lines: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
