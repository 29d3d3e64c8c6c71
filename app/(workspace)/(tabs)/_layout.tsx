import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/src/components/tab-bar';
import { useNewOrders } from '@/src/features/orders/use-new-orders';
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

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
    >
      <Tabs.Screen name="index" options={{ title: t('common.tabs.orders'), tabBarBadge: newOrderCount || undefined }} />
      <Tabs.Screen name="menu" options={{ title: t('common.tabs.menu') }} />
      <Tabs.Screen name="branches" options={{ title: t('common.tabs.branches') }} />
      <Tabs.Screen name="team" options={{ title: t('common.tabs.team') }} />
      <Tabs.Screen name="settings" options={{ title: t('common.tabs.settings') }} />
    </Tabs>
  );
}
