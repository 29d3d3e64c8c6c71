import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useMe } from '@/src/api/me';
import { useWorkspace } from '@/src/api/workspaces';
import { Avatar } from '@/src/components/avatar';
import { Icon } from '@/src/components/icon';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { StatusPill } from '@/src/components/status-pill';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, spacing } from '@/src/theme/spacing';

export function ProfileCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const workspace = useWorkspace();
  const meQuery = useMe();
  const user = meQuery.data;
  if (!user) return <QueryFallback query={meQuery} skeleton={<ListSkeleton rowCount={1} />} />;

  return (
    <Pressable
      role="button"
      aria-label={t('settings.profile.edit')}
      onPress={() => router.navigate('/profile')}
      style={({ pressed }) => [styles.card, pressed && interactionStyles.pressed]}
    >
      <Avatar name={user.displayName} imageUrl={user.photoUrl} size={52} seed={user.id} />
      <View style={styles.lines}>
        <Text variant="sectionTitle">{user.displayName}</Text>
        <Text variant="caption" color={colors.secondary} isLtr>
          {user.email}
        </Text>
        <StatusPill
          tone="brand"
          label={`${t(`common.roles.${workspace.role}`)} · ${isolateText(localizeName(workspace, language))}`}
        />
      </View>
      <Icon name="chevron-forward" size={19} color={colors.tertiary} isDirectional />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.ticket,
    backgroundColor: colors.cream,
  },
  lines: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
