import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActivity } from '@/src/api/activity';
import { Button } from '@/src/components/button';
import { EmptyState } from '@/src/components/empty-state';
import { QueryList } from '@/src/components/query-list';
import { Text } from '@/src/components/text';
import { getQatarDate } from '@/src/lib/qatar-time';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useQatarDate } from '@/src/lib/use-qatar-date';
import { sizes, spacing } from '@/src/theme/spacing';

import { ActivityRow } from './activity-row';
import { formatDayHeading } from './activity-text';

export function ActivityList() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = useQatarDate();
  const query = useActivity();

  function getEntryDate(index: number): string | undefined {
    const entry = query.data?.[index];
    return entry && getQatarDate(entry.createdAt);
  }

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <View style={styles.list}>
      <QueryList
        query={query}
        renderItem={({ item, index }) => {
          const date = getQatarDate(item.createdAt);
          const isFirstOfDay = date !== getEntryDate(index - 1);
          return (
            <>
              {isFirstOfDay && (
                <Text variant="label" role="heading" style={[styles.heading, index > 0 && styles.laterHeading]}>
                  {formatDayHeading(date, today)}
                </Text>
              )}
              <ActivityRow entry={item} isFirstOfDay={isFirstOfDay} isLastOfDay={date !== getEntryDate(index + 1)} />
            </>
          );
        }}
        onEndReached={query.isError ? undefined : loadNextPage}
        footer={
          query.hasNextPage ? (
            <Button
              variant="text"
              label={t('activity.loadOlder')}
              isBusy={query.isFetchingNextPage}
              disabled={!isOnline}
              onPress={loadNextPage}
            />
          ) : undefined
        }
        emptyState={
          <EmptyState illustration="team" title={t('activity.empty.title')} detail={t('activity.empty.detail')} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.contentMaxWidth },
  heading: { paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  laterHeading: { paddingTop: spacing.lg },
});
