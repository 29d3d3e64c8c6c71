import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Branch } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { Avatar } from '@/src/components/avatar';
import { BrandGradient } from '@/src/components/brand-gradient';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { timings } from '@/src/theme/motion';
import { spacing } from '@/src/theme/spacing';

import { BranchSelector } from './branch-selector';

/** Enough for the summary on two lines at 200% font size. */
const SUMMARY_MAX_HEIGHT = 104;

interface OrdersHeaderProps extends PropsWithChildren {
  branch: Branch | undefined;
  /** The second row, which collapses. `children` are the buttons of the first. */
  summary?: ReactNode;
  isCollapsed?: boolean;
}

export function OrdersHeader({ branch, summary, isCollapsed = false, children }: OrdersHeaderProps) {
  const language = useLanguage();
  const workspace = useWorkspace();
  const isFocused = useIsFocused();
  const hasSummary = !!summary && !isCollapsed;
  const summaryStyle = useAnimatedStyle(() => ({
    maxHeight: withTiming(hasSummary ? SUMMARY_MAX_HEIGHT : spacing.sm, timings.crossfade),
    opacity: withTiming(hasSummary ? 1 : 0, timings.crossfade),
  }));

  return (
    <BrandGradient bannerUrl={workspace.bannerUrl} isActive={branch?.openState === 'open'}>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView edges={['top']}>
        <View style={styles.content}>
          <View style={styles.identity}>
            <Avatar shape="tile" size={48} name={localizeName(workspace, language)} imageUrl={workspace.logoUrl} />
            <BranchSelector branch={branch} />
            {children}
          </View>
          <Animated.View aria-hidden={!hasSummary} style={[styles.collapsible, summaryStyle]}>
            {summary}
          </Animated.View>
        </View>
      </SafeAreaView>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: 2, paddingHorizontal: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  collapsible: { minHeight: spacing.sm, overflow: 'hidden' },
});
