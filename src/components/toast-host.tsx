import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { durationsMs } from '@/src/theme/motion';
import { shadows } from '@/src/theme/shadows';
import { sizes, spacing } from '@/src/theme/spacing';

import { Banner, type BannerContent } from './banner';
import { clearToast, registerToastHost, useToastStore } from './toast-store';

function renderBannerToast({ props: { action, ...content }, hide }: ToastConfigParams<BannerContent>) {
  const dismissingAction = action && {
    label: action.label,
    onPress() {
      hide();
      action.onPress();
    },
  };
  return (
    <View style={styles.container}>
      <Banner {...content} action={dismissingAction} style={styles.banner} />
    </View>
  );
}

// The library renders its default `success` type until the first `show` call.
const toastConfig: ToastConfig = { banner: renderBannerToast, success: () => null };

function ActiveToast({ content }: { content: BannerContent }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    Toast.show({ type: 'banner', props: content });
  }, [content]);

  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      visibilityTime={content.action ? durationsMs.actionToast : durationsMs.toast}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : durationsMs.entrance }}
      onHide={clearToast}
    />
  );
}

/**
 * A modal covers the root host, so each `Sheet` mounts its own. The topmost host displays the toast,
 * which therefore stays visible when a sheet opens or closes.
 */
export function ToastHost({ isInModal = false }: { isInModal?: boolean }) {
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  useEffect(() => registerToastHost(hostId, isInModal), [hostId, isInModal]);
  return toast && <ActiveToast key={toast.id} content={toast} />;
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: sizes.formMaxWidth, paddingHorizontal: spacing.lg },
  banner: { boxShadow: shadows.tile },
});
