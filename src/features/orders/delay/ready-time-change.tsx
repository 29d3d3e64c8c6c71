import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { formatDateTime } from '@/src/i18n/format-date';
import { MINUTE_MS } from '@/src/lib/duration';
import { getServerTime } from '@/src/lib/server-clock';
import { colors } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/spacing';

function LabelledTime({ label, timeMs, color }: { label: string; timeMs: number; color: string }) {
  const time = formatDateTime(timeMs, getServerTime());
  return (
    <View accessible aria-label={`${label} ${time}`} style={styles.time}>
      <Text variant="detail" align="center">
        {label}
      </Text>
      <Text variant="screenTitle" align="center" color={color}>
        {time}
      </Text>
    </View>
  );
}

export function ReadyTimeChange({ readyAt, delayMinutes }: { readyAt: string; delayMinutes: number }) {
  const { t } = useTranslation();
  const readyAtMs = Date.parse(readyAt);
  return (
    <View style={styles.change}>
      <LabelledTime label={t('delay.currentTime')} timeMs={readyAtMs} color={colors.secondary} />
      <Icon name="arrow-forward" size={21} color={colors.tertiary} isDirectional />
      <LabelledTime label={t('delay.newTime')} timeMs={readyAtMs + delayMinutes * MINUTE_MS} color={colors.brandText} />
    </View>
  );
}

const styles = StyleSheet.create({
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: sizes.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.cream,
  },
  time: { flex: 1 },
});
