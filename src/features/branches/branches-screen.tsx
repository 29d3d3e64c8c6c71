import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBranches } from '@/src/api/branches';
import type { Branch } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { EmptyState } from '@/src/components/empty-state';
import { Note } from '@/src/components/note';
import { QueryList } from '@/src/components/query-list';
import { RoundButton } from '@/src/components/round-button';
import { Screen } from '@/src/components/screen';
import { SearchField } from '@/src/components/search-field';
import { matchesSearch } from '@/src/lib/search-text';
import { useWindowLayout } from '@/src/lib/use-window-layout';
import { sizes, spacing } from '@/src/theme/spacing';

import { BranchLink } from './branch-card';
import { openNewBranchForm } from './branch-navigation';

const MAX_BRANCH_COUNT = 100;
const MIN_SEARCHABLE_BRANCH_COUNT = 7;

function searchBranches(branches: Branch[], searchText: string): Branch[] {
  return branches.filter(({ nameEn, nameAr, area }) =>
    [nameEn, nameAr, area].some((text) => matchesSearch(text, searchText)),
  );
}

function NoBranches({ canAdd }: { canAdd: boolean }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="branch"
      title={t('branches.empty.title')}
      detail={t(canAdd ? 'branches.empty.ownerDetail' : 'branches.empty.memberDetail')}
      action={canAdd ? { label: t('branches.add'), onPress: openNewBranchForm } : undefined}
    />
  );
}

export function BranchesScreen() {
  const { t } = useTranslation();
  const isOwner = useWorkspace().role === 'owner';
  const { isWide } = useWindowLayout();
  const [searchText, setSearchText] = useState('');
  const branchesQuery = useBranches();
  const branches = branchesQuery.data ?? [];
  const branchCount = branches.length;
  const openCount = branches.filter(({ openState }) => openState === 'open').length;
  const isAtLimit = branchCount >= MAX_BRANCH_COUNT;

  return (
    <Screen
      title={t('common.tabs.branches')}
      subtitle={branchCount > 1 ? t('branches.openSummary', { openCount, branchCount }) : undefined}
      isTab
      maxWidth={sizes.wideContentMaxWidth}
      isScrollable={false}
      action={
        isOwner && (
          <RoundButton
            variant="brand"
            icon="add"
            label={t('branches.add')}
            disabled={isAtLimit}
            onPress={openNewBranchForm}
          />
        )
      }
    >
      <QueryList
        query={branchesQuery}
        items={searchBranches(branches, searchText)}
        columnCount={isWide ? 2 : 1}
        renderItem={({ item }) => <BranchLink branch={item} />}
        header={
          <>
            {isOwner && isAtLimit && <Note text={t('branches.limitReached', { limit: MAX_BRANCH_COUNT })} />}
            {(branchCount >= MIN_SEARCHABLE_BRANCH_COUNT || searchText !== '') && (
              <View style={styles.search}>
                <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('branches.search')} />
              </View>
            )}
          </>
        }
        emptyState={
          branchCount === 0 ? (
            <NoBranches canAdd={isOwner} />
          ) : (
            <EmptyState
              illustration="search"
              title={t('branches.noResults.title')}
              detail={t('branches.noResults.detail')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.sm },
});
