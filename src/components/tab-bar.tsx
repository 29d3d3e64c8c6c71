import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/src/lib/use-window-layout';
import { colors } from '@/src/theme/colors';

import { TabBarItem, type TabIcons } from './tab-bar-item';
import { TabRail } from './tab-rail';

interface TabBarProps extends BottomTabBarProps {
  /** Keyed by route name. A route without an entry has no tab. */
  icons: Record<string, TabIcons>;
}

export function TabBar({ state, descriptors, navigation, insets, icons }: TabBarProps) {
  const { hasRail, isRailExpanded } = useWindowLayout();
  const railVariant = isRailExpanded ? 'expandedRail' : 'rail';

  const tabs = state.routes.map((route, index) => {
    const routeIcons = icons[route.name];
    if (!routeIcons) return null;
    const options = descriptors[route.key]?.options;
    const isSelected = index === state.index;

    function selectTab() {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
      <TabBarItem
        key={route.key}
        variant={hasRail ? railVariant : 'bar'}
        label={options?.title ?? route.name}
        icons={routeIcons}
        badgeCount={Number(options?.tabBarBadge ?? 0)}
        isSelected={isSelected}
        onPress={selectTab}
      />
    );
  });

  if (hasRail) {
    return (
      <TabRail isExpanded={isRailExpanded} insets={insets}>
        {tabs}
      </TabRail>
    );
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.separator, backgroundColor: colors.page },
});
