import { StyleSheet, View } from 'react-native';

import type { ActivityEntry } from '@/src/api/schema';
import { Icon } from '@/src/components/icon';
import { IconTile } from '@/src/components/icon-tile';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { formatQatarTime } from '@/src/lib/qatar-time';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

import { cardRowStyles } from '../card-row-styles';
import { ACTIVITY_ICONS } from './activity-icons';
import { ActivitySentence } from './activity-sentence';
import { formatBranchLine, formatValues } from './activity-text';

interface ActivityRowProps {
  entry: ActivityEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export function ActivityRow({ entry, isFirstOfDay, isLastOfDay }: ActivityRowProps) {
  const values = formatValues(entry);
  const branchLine = formatBranchLine(entry, useLanguage());

  return (
    <View
      accessible
      role="listitem"
      style={[cardRowStyles.row, isFirstOfDay && cardRowStyles.first, isLastOfDay && cardRowStyles.last, styles.row]}
    >
      <IconTile {...ACTIVITY_ICONS[entry.kind]} />
      <View style={styles.lines}>
        <ActivitySentence entry={entry} />
        <View style={styles.details}>
          {!!branchLine && (
            <View style={styles.branches}>
              <Icon name="storefront-outline" size={13} color={colors.tertiary} />
              <Text variant="detail" numberOfLines={2} style={styles.branchNames}>
                {branchLine}
              </Text>
            </View>
          )}
          {!!values && <Text variant="detail">{values}</Text>}
        </View>
      </View>
      <Text variant="detail" isLtr style={styles.time}>
        {formatQatarTime(entry.createdAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  lines: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
  branches: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  branchNames: { flexShrink: 1 },
  time: { paddingTop: 2 },
});
