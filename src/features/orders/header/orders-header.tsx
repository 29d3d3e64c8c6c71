import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Branch } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { Avatar } from '@/src/components/avatar';
import { BranchStatePill } from '@/src/components/branch-state-pill';
import { BrandGradient } from '@/src/components/brand-gradient';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { colors } from '@/src/theme/colors';
import { timings } from '@/src/theme/motion';
import { sizes, spacing } from '@/src/theme/spacing';

import { BranchSelector } from './branch-selector';
import { StreamIndicator } from './stream-indicator';

/** Enough for the summary on two lines at 200% font size. */
const SUMMARY_MAX_HEIGHT = 104;

interface OrdersHeaderProps {
  branch: Branch | undefined;
  todayCount?: number;
  isCollapsed?: boolean;
}

export function OrdersHeader({ branch, todayCount, isCollapsed = false }: OrdersHeaderProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const workspace = useWorkspace();
  const isFocused = useIsFocused();
  const summaryStyle = useAnimatedStyle(() => ({
    maxHeight: withTiming(isCollapsed ? 0 : SUMMARY_MAX_HEIGHT, timings.crossfade),
    opacity: withTiming(isCollapsed ? 0 : 1, timings.crossfade),
  }));

  return (
    <BrandGradient bannerUrl={workspace.bannerUrl} isActive={branch?.openState === 'open'}>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView edges={['top', 'left', 'right']}>
        <View style={styles.content}>
          <View style={styles.identity}>
            <Avatar shape="tile" size={48} name={localizeName(workspace, language)} imageUrl={workspace.logoUrl} />
            <BranchSelector branch={branch} />
            {branch && <BranchStatePill openState={branch.openState} />}
          </View>
          {branch && (
            <Animated.View style={[styles.collapsible, summaryStyle]}>
              <View style={styles.summary}>
                <Text variant="label" color={colors.onBrand} style={styles.todayCount}>
                  {todayCount !== undefined && t('orders.todayCount', { count: todayCount })}
                </Text>
                <StreamIndicator />
              </View>
            </Animated.View>
          )}
        </View>
      </SafeAreaView>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    paddingTop: 10,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  collapsible: { overflow: 'hidden' },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  todayCount: { flexGrow: 1 },
});
