import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Order } from '@/src/api/schema';
import { useWorkspace, useWorkspaces } from '@/src/api/workspaces';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateLtr, isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { useAlarmMode } from '@/src/stores/alarm-store';
import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, sizes, spacing } from '@/src/theme/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/src/theme/typography';

const COMPACT_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

interface AlarmBannerSummaryProps {
  orderCount: number;
  /** The order that a press opens. Undefined when the only unanswered order is already on the screen. */
  order: Order | undefined;
  onOpen(order: Order): void;
}

export function AlarmBannerSummary({ orderCount, order, onOpen }: AlarmBannerSummaryProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const selectedWorkspace = useWorkspace();
  const otherWorkspace = useWorkspaces().data?.find(
    ({ id }) => id === order?.workspaceId && id !== selectedWorkspace.id,
  );
  const isRinging = useAlarmMode() === 'ringing';
  const title = t('orders.newCount', { count: orderCount });

  function describeOrder({ code, customerFirstName }: Order): string {
    const name = otherWorkspace ? localizeName(otherWorkspace, language) : customerFirstName;
    return `${isolateLtr(code)} · ${isolateText(name)}`;
  }

  const content = (
    <>
      <View style={styles.bell}>
        <Icon name={isRinging ? 'notifications' : 'notifications-off'} color={colors.onBrand} />
      </View>
      <View style={styles.texts}>
        <Text variant="cardTitle" color={colors.onBrand} {...COMPACT_LINE_PROPS}>
          {title}
        </Text>
        <Text variant="detail" color={colors.peach} {...COMPACT_LINE_PROPS}>
          {order ? describeOrder(order) : t('alarm.awaitingAnswer')}
        </Text>
      </View>
    </>
  );

  if (!order) return <View style={styles.summary}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={t('alarm.openOrder', { orders: title, code: order.code })}
      onPress={() => onOpen(order)}
      style={({ pressed }) => [styles.summary, pressed && interactionStyles.pressed]}
    >
      {content}
      <Icon name="chevron-forward" size={19} color={colors.peach} isDirectional />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bell: { padding: 10, borderRadius: radii.full, backgroundColor: colors.brand },
  texts: { flexShrink: 1 },
});
