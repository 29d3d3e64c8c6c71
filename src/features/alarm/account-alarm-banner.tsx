import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/src/components/text';
import { useAlarmStore } from '@/src/stores/alarm-store';
import { colors } from '@/src/theme/colors';

import { AlarmBannerFrame } from './alarm-banner-frame';

/** Offers Mute on the account screens, which cover the workspace and its banner while the alarm continues. */
export function AccountAlarmBanner() {
  const { t } = useTranslation();
  const count = useAlarmStore((alarm) => alarm.newOrderIds.length);
  if (count === 0) return null;

  return (
    <AlarmBannerFrame>
      <Text variant="cardTitle" color={colors.onBrand} style={styles.title}>
        {t('orders.newCount', { count })}
      </Text>
    </AlarmBannerFrame>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
