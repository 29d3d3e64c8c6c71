import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { sizes } from '@/src/theme/spacing';

import { TabBarItem, type TabIcons } from './tab-bar-item';

interface TabBarProps extends BottomTabBarProps {
  /** Keyed by route name. A route without an entry has no tab. */
  icons: Record<string, TabIcons>;
}

export function TabBar({ state, descriptors, navigation, insets, icons }: TabBarProps) {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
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
              label={options?.title ?? route.name}
              icons={routeIcons}
              badgeCount={Number(options?.tabBarBadge ?? 0)}
              isSelected={isSelected}
              onPress={selectTab}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.separator, backgroundColor: colors.page },
  tabs: { width: '100%', maxWidth: sizes.contentMaxWidth, flexDirection: 'row' },
});
