import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/note';
import { RowGroup } from '@/src/components/row-group';
import { SwitchRow } from '@/src/components/switch-row';
import { useServices } from '@/src/services/services-context';
import { usePreferencesStore } from '@/src/stores/preferences-store';

export function NotificationGroup() {
  const { t } = useTranslation();
  const { push } = useServices();
  const isEnabled = usePreferencesStore((preferences) => preferences.areNotificationsEnabled);

  return (
    <>
      <RowGroup label={t('settings.notifications.label')}>
        <SwitchRow
          icon="notifications-outline"
          title={t('settings.notifications.title')}
          detail={t('settings.notifications.detail')}
          value={isEnabled}
          onValueChange={(areNotificationsEnabled) => usePreferencesStore.setState({ areNotificationsEnabled })}
        />
      </RowGroup>
      {!push && <Note icon="phone-portrait-outline" text={t('settings.notifications.keepOpen')} />}
    </>
  );
}
