import { StyleSheet, View } from 'react-native';

import type { LabelledButtonProps } from '@/src/components/button-base';
import { Text } from '@/src/components/text';
import { TextLink } from '@/src/components/text-link';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

/** A centred question followed by the link that answers it. */
export function LinkPrompt({ question, ...linkProps }: LabelledButtonProps & { question: string }) {
  return (
    <View style={styles.prompt}>
      <Text color={colors.secondary}>{question}</Text>
      <TextLink {...linkProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
