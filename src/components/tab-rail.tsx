import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { useServices } from '@/src/services/services-context';
import { colors } from '@/src/theme/colors';
import { sizes, spacing } from '@/src/theme/spacing';

import { Logo } from './logo';
import { Wordmark } from './wordmark';

interface TabRailProps {
  isExpanded: boolean;
  insets: EdgeInsets;
  children: ReactNode;
}

export function TabRail({ isExpanded, insets, children }: TabRailProps) {
  const { isRtl } = useServices().layoutDirection;
  const paddingStart = isRtl ? insets.right : insets.left;
  const width = (isExpanded ? sizes.expandedRailWidth : sizes.railWidth) + paddingStart;

  return (
    <View style={[styles.rail, { width, paddingStart, paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={[styles.brand, isExpanded && styles.expandedBrand]}>
          <Logo isOnBrand />
          {isExpanded && <Wordmark isOnBrand />}
        </View>
        <View role="tablist" style={styles.tabs}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { borderEndWidth: 1, borderEndColor: colors.brandDarkest, backgroundColor: colors.brandDark },
  content: { gap: spacing.xxl, paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  expandedBrand: { justifyContent: 'flex-start', paddingHorizontal: spacing.xs },
  tabs: { gap: spacing.sm },
});
