import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PillButton } from '@/src/components/pill-button';
import { muteAlarm, unmuteAlarm, useAlarmMode } from '@/src/stores/alarm-store';
import { colors } from '@/src/theme/colors';
import { sizes, spacing } from '@/src/theme/spacing';

/** A bar with the mute control. It goes above a navigator, whose screens it moves down. */
export function AlarmBannerFrame({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const mode = useAlarmMode();

  // Each screen pads its own top inset. The negative margin puts that empty padding behind the banner.
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[styles.banner, { marginBottom: -insets.top }]}>
      <StatusBar style="light" />
      <View style={styles.content}>
        {children}
        {mode === 'ringing' && (
          <PillButton
            icon="volume-mute-outline"
            label={t('alarm.mute')}
            accessibilityLabel={t('alarm.muteForMinute')}
            onPress={muteAlarm}
          />
        )}
        {mode === 'muted' && <PillButton tone="neutral" label={t('alarm.unmute')} onPress={unmuteAlarm} />}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: { zIndex: 1, backgroundColor: colors.heading },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
