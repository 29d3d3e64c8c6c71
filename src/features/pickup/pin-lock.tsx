import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/src/components/banner';
import { Text } from '@/src/components/text';
import { formatCountdown } from '@/src/lib/duration';
import { spacing } from '@/src/theme/spacing';

export function PinLock({ remainingMs }: { remainingMs: number }) {
  const { t } = useTranslation();
  const countdown = formatCountdown(remainingMs);

  return (
    <>
      <Banner
        tone="error"
        icon="lock-closed-outline"
        title={t('pickup.locked.title')}
        detail={t('pickup.locked.detail')}
      />
      <View accessible role="timer" aria-label={`${t('pickup.unlocksIn')} ${countdown}`} style={styles.timer}>
        <Text variant="label">{t('pickup.unlocksIn')}</Text>
        <Text variant="screenTitle" isLtr style={styles.countdown}>
          {countdown}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  // The font has no tabular figures, so without a fixed cell the row would shift every second.
  countdown: { minWidth: 60 },
});
