import { StyleSheet, View } from 'react-native';

import { formatCountdown } from '@/src/lib/duration';
import { useServices } from '@/src/services/services-context';
import { spacing } from '@/src/theme/spacing';

import { Text } from './text';

const DIGIT_VARIANTS = { large: 'screenTitle', small: 'link' } as const;

interface CountdownProps {
  label: string;
  remainingMs: number;
  size?: keyof typeof DIGIT_VARIANTS;
}

export function Countdown({ label, remainingMs, size = 'large' }: CountdownProps) {
  const { isRtl } = useServices().layoutDirection;
  const countdown = formatCountdown(remainingMs);

  return (
    <View accessible role="timer" aria-label={`${label} ${countdown}`} style={styles.timer}>
      <Text variant="label">{label}</Text>
      <View style={isRtl ? styles.reversedDigits : styles.digits}>
        {[...countdown].map((character, index) => (
          <Text key={index} variant={DIGIT_VARIANTS[size]} align="center" style={character !== ':' && styles[size]}>
            {character}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  digits: { flexDirection: 'row' },
  reversedDigits: { flexDirection: 'row-reverse' },
  // The font has no tabular figures, so without fixed cells the countdown would shift every second.
  large: { minWidth: 15 },
  small: { minWidth: 10 },
});
