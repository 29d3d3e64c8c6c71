import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/src/components/banner';
import { Text } from '@/src/components/text';
import { formatCountdown } from '@/src/lib/duration';
import { useServices } from '@/src/services/services-context';
import { spacing } from '@/src/theme/spacing';

export function PinLock({ remainingMs }: { remainingMs: number }) {
  const { t } = useTranslation();
  const { isRtl } = useServices().layoutDirection;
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
        <View style={isRtl ? styles.reversedDigits : styles.digits}>
          {[...countdown].map((character, index) => (
            <Text key={index} variant="screenTitle" align="center" style={character !== ':' && styles.digit}>
              {character}
            </Text>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  digits: { flexDirection: 'row' },
  reversedDigits: { flexDirection: 'row-reverse' },
  // The font has no tabular figures, so without fixed cells the countdown would shift every second.
  digit: { minWidth: 15 },
});
