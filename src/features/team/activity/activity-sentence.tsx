import type { ActivityEntry } from '@/src/api/schema';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { colors } from '@/src/theme/colors';

import { formatSentence } from './activity-text';

/** Matches the output of `isolateText`. The capture group makes `split` return each name at an odd index. */
const ISOLATED_NAME = /(\u2068[^\u2069]*\u2069)/;

/** The entry as a sentence, with its names in bold. */
export function ActivitySentence({ entry }: { entry: ActivityEntry }) {
  const fragments = formatSentence(entry, useLanguage()).split(ISOLATED_NAME);
  return (
    <Text variant="caption" color={colors.body}>
      {fragments.map((fragment, index) =>
        index % 2 === 0 ? (
          fragment
        ) : (
          <Text key={index} variant="label" color={colors.heading}>
            {fragment}
          </Text>
        ),
      )}
    </Text>
  );
}
