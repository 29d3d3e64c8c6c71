import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { DisclosureButton } from './disclosure-button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface FormCardProps {
  title: string;
  icon?: IconName;
  description?: string;
  children: ReactNode;
}

interface CollapsibleFormCardProps extends Omit<FormCardProps, 'description'> {
  /** The card's values in short, shown while it is collapsed. */
  summary: string;
  /** Expands the card, and keeps it expanded until the error is corrected. */
  hasError: boolean;
  isInitiallyExpanded?: boolean;
}

interface FormCardHeaderProps extends Omit<FormCardProps, 'children'> {
  descriptionLineCount?: number;
}

function FormCardHeader({ title, icon, description, descriptionLineCount }: FormCardHeaderProps) {
  return (
    <View style={styles.header}>
      {icon && <IconTile icon={icon} size="small" />}
      <View style={styles.filling}>
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
        {!!description && (
          <Text variant="detail" numberOfLines={descriptionLineCount}>
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

export function FormCard({ children, ...header }: FormCardProps) {
  return (
    <Card>
      <FormCardHeader {...header} />
      {children}
    </Card>
  );
}

/** `children` are unmounted while the card is collapsed. */
export function CollapsibleFormCard({
  summary,
  hasError,
  isInitiallyExpanded = true,
  children,
  ...header
}: CollapsibleFormCardProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <Card>
      <DisclosureButton isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.disclosure}>
        <View style={styles.filling}>
          <FormCardHeader {...header} description={isExpanded ? undefined : summary} descriptionLineCount={2} />
        </View>
      </DisclosureButton>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  filling: { flex: 1 },
  // The touch target extends into the card's padding, so that the header is as tall as that of `FormCard`.
  disclosure: { marginVertical: -6 },
});
