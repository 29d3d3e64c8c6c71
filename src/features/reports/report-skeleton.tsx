import { StyleSheet, View } from 'react-native';

import { ColumnPair } from '@/src/components/column-pair';
import { Skeleton } from '@/src/components/skeleton';
import { SkeletonGroup } from '@/src/components/skeleton-group';
import { radii, spacing } from '@/src/theme/spacing';

export function ReportSkeleton() {
  return (
    <SkeletonGroup>
      <ColumnPair
        start={
          <>
            <View style={styles.figures}>
              <Skeleton height={108} radius={radii.card} />
              <View style={styles.row}>
                <Skeleton height={124} radius={radii.card} style={styles.cell} />
                <Skeleton height={124} radius={radii.card} style={styles.cell} />
              </View>
              <Skeleton width="70%" height={18} />
            </View>
            <Skeleton height={330} radius={radii.card} />
          </>
        }
        end={<Skeleton height={420} radius={radii.card} />}
      />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
