import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/src/components/skeleton';
import { SkeletonGroup } from '@/src/components/skeleton-group';
import { colors } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/spacing';

export function TicketSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {[0, 1].map((index) => (
        <View key={index} style={styles.ticket}>
          <Skeleton height={76} radius={0} />
          <View style={styles.body}>
            <Skeleton width="40%" height={14} />
            <Skeleton width="70%" height={22} />
            <Skeleton width="55%" height={22} />
            <Skeleton height={46} radius={radii.tile} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  ticket: { overflow: 'hidden', borderRadius: radii.ticket, borderWidth: 1, borderColor: colors.separator },
  body: { gap: spacing.md, padding: sizes.cardPadding },
});
