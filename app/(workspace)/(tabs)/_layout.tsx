import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusBarBackdrop } from '@/src/components/status-bar-backdrop';
import { TabBar } from '@/src/components/tab-bar';
import { useNewOrders } from '@/src/features/orders/use-new-orders';
import { useWindowLayout } from '@/src/lib/use-window-layout';
import { colors } from '@/src/theme/colors';

const TAB_ICONS = {
  index: { outline: 'receipt-outline', filled: 'receipt' },
  menu: { outline: 'restaurant-outline', filled: 'restaurant' },
  branches: { outline: 'storefront-outline', filled: 'storefront' },
  team: { outline: 'people-outline', filled: 'people' },
  settings: { outline: 'settings-outline', filled: 'settings' },
} as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const newOrderCount = useNewOrders().length;
  const { hasRail } = useWindowLayout();
  const insets = useSafeAreaInsets();

  return (
    <>
      <Tabs
        tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
        screenOptions={{
          headerShown: false,
          // `left` places the rail first in a row, which is the right side in Arabic.
          tabBarPosition: hasRail ? 'left' : 'bottom',
          sceneStyle: { backgroundColor: colors.page, paddingBottom: hasRail ? insets.bottom : 0 },
        }}
      >
        <Tabs.Screen
          name="index"
          options={{ title: t('common.tabs.orders'), tabBarBadge: newOrderCount || undefined }}
        />
        <Tabs.Screen name="menu" options={{ title: t('common.tabs.menu') }} />
        <Tabs.Screen name="branches" options={{ title: t('common.tabs.branches') }} />
        <Tabs.Screen name="team" options={{ title: t('common.tabs.team') }} />
        <Tabs.Screen name="settings" options={{ title: t('common.tabs.settings') }} />
      </Tabs>
      {hasRail && <StatusBarBackdrop />}
    </>
  );
}
