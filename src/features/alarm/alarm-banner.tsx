import { usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWorkspace } from '@/src/api/workspaces';
import { PillButton } from '@/src/components/pill-button';
import { muteAlarm, unmuteAlarm, useAlarmMode } from '@/src/stores/alarm-store';
import { colors } from '@/src/theme/colors';
import { sizes, spacing } from '@/src/theme/spacing';

import { AlarmBannerSummary } from './alarm-banner-summary';
import { useOpenOrder } from './use-open-order';
import { useUnansweredOrders } from './use-unanswered-orders';

/** Sits above the navigator. On the Orders tab it lists only the orders of other workspaces, which the tab cannot show. */
export function AlarmBanner() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const workspace = useWorkspace();
  const mode = useAlarmMode();
  const allOrders = useUnansweredOrders();
  const openOrder = useOpenOrder(allOrders);
  const orders = pathname === '/' ? allOrders.filter(({ workspaceId }) => workspaceId !== workspace.id) : allOrders;
  if (orders.length === 0) return null;

  // Each screen pads its own top inset. The negative margin puts that empty padding behind the banner.
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[styles.banner, { marginBottom: -insets.top }]}>
      <StatusBar style="light" />
      <View style={styles.content}>
        <AlarmBannerSummary
          orderCount={orders.length}
          order={orders.find(({ id }) => pathname !== `/orders/${id}`)}
          onOpen={openOrder}
        />
        {mode === 'ringing' && (
          <PillButton
            icon="volume-mute-outline"
            label={t('alarm.mute')}
            accessibilityLabel={t('alarm.muteForMinute')}
            onPress={muteAlarm}
          />
        )}
        {mode === 'muted' && <PillButton tone="neutral" label={t('alarm.unmute')} onPress={unmuteAlarm} />}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: { zIndex: 1, backgroundColor: colors.heading },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
