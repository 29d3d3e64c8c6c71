import { StyleSheet } from 'react-native';

import { colors } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/spacing';

/** The rows of a virtualized list have no common parent, so the first and the last draw the card's corners. */
export const cardRowStyles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.cardBorder,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
});
