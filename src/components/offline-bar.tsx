import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/src/lib/use-is-online';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function OfflineBar() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : t('components.offline'));

  if (isOnline) return null;
  return (
    <View accessible role="status" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={16} color={colors.peach} />
      <Text variant="label" color={colors.onBrand} style={styles.label}>
        {t('components.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.body,
  },
  label: { flexShrink: 1 },
});
