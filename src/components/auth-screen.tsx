import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/src/theme/colors';
import { sizes, spacing } from '@/src/theme/spacing';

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
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <OfflineBar />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.column, { paddingBottom: spacing.xl + insets.bottom }]}>
          <View style={styles.topRow}>
            {hasBackButton ? <BackButton /> : <Logo />}
            <View style={styles.wordmark}>
              <Wordmark />
            </View>
            {action}
          </View>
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
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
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
  heading: { gap: spacing.xs },
});
