import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/src/theme/spacing';

import { Skeleton } from './skeleton';
import { SkeletonGroup } from './skeleton-group';

/** The loading state of a list whose rows have a leading picture and two lines of text. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={56} height={56} radius={radii.control} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={16} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
