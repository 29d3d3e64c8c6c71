import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/note';
import { RoundButton } from '@/src/components/round-button';
import { Row } from '@/src/components/row';
import { RowGroup } from '@/src/components/row-group';
import { SwitchRow } from '@/src/components/switch-row';
import { playAlarm } from '@/src/services/play-alarm';
import { useServices } from '@/src/services/services-context';
import { usePreferencesStore } from '@/src/stores/preferences-store';

export function NotificationGroup() {
  const { t } = useTranslation();
  const { alarmSound, push } = useServices();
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
        <Row
          icon="volume-high-outline"
          title={t('alarm.test.title')}
          detail={t('alarm.test.detail')}
          trailing={<RoundButton icon="play" label={t('alarm.test.title')} onPress={() => playAlarm(alarmSound)} />}
        />
      </RowGroup>
      {!push && <Note icon="phone-portrait-outline" text={t('settings.notifications.keepOpen')} />}
    </>
  );
}
