import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/card';
import { IconTile } from '@/src/components/icon-tile';
import { Text } from '@/src/components/text';
import { spacing } from '@/src/theme/spacing';

interface FileCardProps {
  name: string;
  status: string;
  action?: ReactNode;
}

export function FileCard({ name, status, action }: FileCardProps) {
  return (
    <Card style={styles.card}>
      <IconTile icon="document-text-outline" />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="detail">{status}</Text>
      </View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 1 },
});
