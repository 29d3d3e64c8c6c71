import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/src/components/empty-state';
import { TextLink } from '@/src/components/text-link';
import { useIsOnline } from '@/src/lib/use-is-online';

import { openMenuImport } from './menu-navigation';

export function EmptyMenu({ canEdit, onAddCategory }: { canEdit: boolean; onAddCategory(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View>
      <EmptyState
        illustration="menu"
        title={t('menu.empty.title')}
        detail={t(canEdit ? 'menu.empty.detail' : 'menu.empty.staffDetail')}
        action={canEdit && isOnline ? { label: t('menu.addCategory'), onPress: onAddCategory } : undefined}
      />
      {canEdit && (
        <TextLink
          icon="document-text-outline"
          label={t('spreadsheet.importLink')}
          onPress={openMenuImport}
          style={styles.link}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'center' } });
