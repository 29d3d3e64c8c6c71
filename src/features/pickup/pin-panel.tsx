import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/text';
import { SECOND_MS } from '@/src/lib/duration';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useServerTime } from '@/src/lib/use-server-time';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

import { PinInput } from './pin-input';
import { PinLock } from './pin-lock';
import type { PickupVerification } from './use-pickup-verification';

export function PinPanel({ verification }: { verification: PickupVerification }) {
  const { t } = useTranslation();
  const { pin, changePin, mismatch, lockedUntilMs, isBusy } = verification;
  const isOnline = useIsOnline();
  const lockRemainingMs = lockedUntilMs - useServerTime(SECOND_MS);
  const isLocked = lockRemainingMs > 0;

  return (
    <View style={styles.panel}>
      <Text variant="label" align="center">
        {t('pickup.pinPrompt')}
      </Text>
      <PinInput
        value={pin}
        onChange={changePin}
        hasError={mismatch?.attemptsRemaining !== undefined}
        disabled={isLocked || !isOnline}
      />
      {isBusy && pin !== '' && <ActivityIndicator color={colors.brand} />}
      {isLocked && <PinLock remainingMs={lockRemainingMs} />}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md } });
