import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface FormCardProps {
  title: string;
  icon?: IconName;
  description?: string;
  children: ReactNode;
}

export function FormCard({ title, icon, description, children }: FormCardProps) {
  return (
    <Card>
      <View style={styles.header}>
        {icon && <IconTile icon={icon} size="small" />}
        <View style={styles.titles}>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          {!!description && <Text variant="detail">{description}</Text>}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
});
