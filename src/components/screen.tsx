import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/src/theme/colors';
import { sizes, spacing } from '@/src/theme/spacing';

import { ActionBar } from './action-bar';
import { OfflineBar } from './offline-bar';
import { ScreenHeader, type ScreenHeaderContent } from './screen-header';

/** Leaves room for a field's error text between the focused input and the keyboard. */
const FOCUSED_INPUT_MARGIN = 40;

interface ScreenProps extends ScreenHeaderContent {
  /** Fixed above the keyboard and the home bar. */
  footer?: ReactNode;
  /** When false, `children` fill the space and set their own margins, as a virtualized list does. */
  isScrollable?: boolean;
  /** The tab navigator already covers the bottom inset. */
  isTab?: boolean;
  /** Limits the header and the content. The default suits a form. */
  maxWidth?: number;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export function Screen({
  footer,
  isScrollable = true,
  isTab,
  maxWidth = sizes.formMaxWidth,
  refreshControl,
  children,
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <ScreenHeader {...header} maxWidth={maxWidth} scrollOffset={scrollOffset} />
      <OfflineBar />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + FOCUSED_INPUT_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          scrollEventThrottle={16}
          onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
          contentContainerStyle={styles.scrollContent}
        >
          <View style={[styles.column, styles.padded, { maxWidth, paddingBottom: spacing.xxxl + contentInset }]}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.column, styles.filling, { maxWidth, paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer && (
        <ActionBar bottomInset={bottomInset} onHeightChange={setFooterHeight}>
          {footer}
        </ActionBar>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  scrollContent: { flexGrow: 1 },
  column: { alignSelf: 'center', width: '100%' },
  padded: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  filling: { flex: 1 },
});
