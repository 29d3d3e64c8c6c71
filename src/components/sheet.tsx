import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/src/theme/colors';
import { shadows } from '@/src/theme/shadows';
import { radii, sizes, spacing } from '@/src/theme/spacing';

import { RoundButton } from './round-button';
import { registerMountedSheet } from './sheet-store';
import { Text } from './text';
import { ToastHost } from './toast-host';
import { useSheetMotion } from './use-sheet-motion';

const CARD_INSET = 10;

export interface SheetProps {
  isVisible: boolean;
  /** Called by the close button, the backdrop, a downward drag and the system's back action. */
  onClose(): void;
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
}

export function Sheet({ isVisible, onClose, title, subtitle, children, footer }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isMounted, dragGesture, backdropStyle, cardStyle } = useSheetMotion(isVisible, onClose);
  useEffect(() => (isMounted ? registerMountedSheet() : undefined), [isMounted]);

  if (!isMounted) return null;
  // A modal is a separate native window, so it needs its own gesture root and toast host.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.root, !isVisible && styles.closing]}>
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.frame}>
          <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
            <Pressable tabIndex={-1} onPress={() => onClose()} style={styles.root} />
          </Animated.View>
          <Animated.View
            aria-hidden={!isVisible}
            onAccessibilityEscape={onClose}
            style={[
              styles.card,
              { marginTop: insets.top + spacing.xxl, marginBottom: insets.bottom + CARD_INSET },
              cardStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <View style={styles.titles}>
                    <Text variant="itemTitle" role="heading">
                      {title}
                    </Text>
                    {!!subtitle && <Text variant="detail">{subtitle}</Text>}
                  </View>
                  <RoundButton icon="close" label={t('components.close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        {isVisible && <ToastHost isInModal />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: CARD_INSET,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.page,
    boxShadow: shadows.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.cardBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
