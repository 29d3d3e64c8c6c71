import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOrderHistory } from '@/src/api/orders';
import type { OrderHistoryEntry } from '@/src/api/schema';
import { FormCard } from '@/src/components/form-card';
import { Skeleton } from '@/src/components/skeleton';
import { SkeletonGroup } from '@/src/components/skeleton-group';
import { Text } from '@/src/components/text';
import { TextLink } from '@/src/components/text-link';
import { formatDateTime } from '@/src/i18n/format-date';
import { formatDuration } from '@/src/i18n/format-duration';
import { getErrorMessage } from '@/src/i18n/get-error-message';
import { isolateText } from '@/src/lib/bidi';
import { getServerTime } from '@/src/lib/server-clock';
import { colors, tones } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { ORDER_STATUS_TONES } from '../order-status-pill';

function TimelineEntry({ entry, isLast }: { entry: OrderHistoryEntry; isLast: boolean }) {
  const { t } = useTranslation();
  const { status, delayMinutes, actorName, createdAt } = entry;
  const statusTitle = status === 'new' ? t('orders.detail.timelinePlaced') : t(`orders.status.${status}`);

  return (
    <View accessible style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: tones[ORDER_STATUS_TONES[status]].foreground }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <Text variant="rowTitle">
          {delayMinutes ? t('orders.detail.timelineDelayed', { duration: formatDuration(delayMinutes) }) : statusTitle}
        </Text>
        <Text variant="detail">
          {actorName ? t('orders.detail.byActor', { name: isolateText(actorName) }) : t('orders.detail.byCustomer')}
        </Text>
      </View>
      <Text variant="caption">{formatDateTime(createdAt, getServerTime())}</Text>
    </View>
  );
}

function TimelineContent({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const { data: entries, error, isPaused, refetch } = useOrderHistory(orderId);

  if (entries) {
    return entries.map((entry, index) => (
      <TimelineEntry key={entry.id} entry={entry} isLast={index === entries.length - 1} />
    ));
  }
  if (isPaused) return <Text variant="caption">{t('orders.detail.timelineUnavailable')}</Text>;
  if (error) {
    return (
      <>
        <Text variant="caption">{getErrorMessage(error)}</Text>
        <TextLink label={t('common.retry')} onPress={() => void refetch()} />
      </>
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton height={40} />
    </SkeletonGroup>
  );
}

export function OrderTimeline({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  return (
    <FormCard title={t('orders.detail.timeline')} icon="time-outline">
      <View>
        <TimelineContent orderId={orderId} />
      </View>
    </FormCard>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { width: 32, alignItems: 'center', paddingTop: 7 },
  dot: { width: 10, height: 10, borderRadius: radii.full },
  line: { flex: 1, width: 2, marginTop: 6, backgroundColor: colors.separator },
  texts: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
});
