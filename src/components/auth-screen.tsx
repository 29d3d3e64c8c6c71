import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/src/lib/use-window-layout';
import { colors } from '@/src/theme/colors';
import { sizes, spacing } from '@/src/theme/spacing';

import { AuthPanel } from './auth-panel';
import { BackButton } from './back-button';
import { Logo } from './logo';
import { OfflineBar } from './offline-bar';
import { Text } from './text';
import { Wordmark } from './wordmark';

/** Keeps the link and the submit button below the last input above the keyboard. */
const KEYBOARD_MARGIN = 150;

interface AuthScreenProps {
  title?: string;
  /** Shown below `title`. */
  detail?: string;
  hasBackButton?: boolean;
  action?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export function AuthScreen({ title, detail, hasBackButton, action, refreshControl, children }: AuthScreenProps) {
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowLayout();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <OfflineBar />
      <View style={styles.panes}>
        {isWide && <AuthPanel />}
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.form}
          contentContainerStyle={styles.scrollContent}
        >
          <View style={[styles.column, { paddingBottom: spacing.xl + insets.bottom }]}>
            <View style={styles.topRow}>
              {hasBackButton ? <BackButton /> : !isWide && <Logo />}
              <View style={styles.wordmark}>{!isWide && <Wordmark />}</View>
              {action}
            </View>
            <View style={[styles.body, isWide && styles.centeredBody]}>
              {!!title && (
                <View style={styles.heading}>
                  <Text variant="screenTitle" role="heading">
                    {title}
                  </Text>
                  {!!detail && <Text color={colors.secondary}>{detail}</Text>}
                </View>
              )}
              {children}
            </View>
          </View>
        </KeyboardAwareScrollView>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  panes: { flex: 1, flexDirection: 'row' },
  form: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.authMaxWidth,
    gap: spacing.xl,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xxl,
  },
  topRow: {
    minHeight: sizes.roundButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: spacing.xs,
  },
  wordmark: { flex: 1 },
  body: { flexGrow: 1, gap: spacing.xl },
  // The padding balances the top row.
  centeredBody: { justifyContent: 'center', paddingBottom: sizes.roundButton },
  heading: { gap: spacing.xs },
});
