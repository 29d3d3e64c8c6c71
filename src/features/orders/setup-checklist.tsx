import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSelectedBranch } from '@/src/api/branches';
import type { Branch, WorkspaceSetup } from '@/src/api/schema';
import { useWorkspace, useWorkspaceSetup } from '@/src/api/workspaces';
import { Banner } from '@/src/components/banner';
import type { IconName } from '@/src/components/icon';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { ProgressBar } from '@/src/components/progress-bar';
import { Row } from '@/src/components/row';
import { RowGroup } from '@/src/components/row-group';
import { StatusPill } from '@/src/components/status-pill';
import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/spacing';

interface SetupStep {
  name: keyof WorkspaceSetup;
  icon: IconName;
  href?: Href;
  isBranchMissing?: boolean;
}

function listSteps(branch: Branch | undefined): SetupStep[] {
  return [
    { name: 'hasLogo', icon: 'image-outline', href: '/restaurant' },
    { name: 'hasBranch', icon: 'storefront-outline', href: '/first-branch' },
    { name: 'hasHours', icon: 'time-outline', href: branch ? `/branches/${branch.id}?section=hours` : '/first-branch' },
    { name: 'hasProduct', icon: 'fast-food-outline', href: '/menu' },
    // An invite assigns at least one branch.
    {
      name: 'hasTeam',
      icon: 'people-outline',
      href: branch && '/team/invite',
      isBranchMissing: !branch,
    },
  ];
}

function StepRow({ step: { name, icon, href, isBranchMissing }, isDone }: { step: SetupStep; isDone: boolean }) {
  const { t } = useTranslation();
  const title = t(`onboarding.checklist.steps.${name}`);
  const detail = isBranchMissing ? t('onboarding.checklist.needsBranch') : undefined;
  if (!isDone)
    return <Row title={title} detail={detail} icon={icon} onPress={href ? () => router.push(href) : undefined} />;
  const pill = <StatusPill tone="success" label={t('onboarding.checklist.done')} />;
  return <Row title={title} icon="checkmark" tone="success" trailing={pill} />;
}

function SetupSteps() {
  const { t } = useTranslation();
  const branch = useSelectedBranch();
  const { data: setup, isLoading, isError, refetch } = useWorkspaceSetup();
  // The steps are completed on other screens.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  if (isLoading) return <ListSkeleton />;
  if (!setup) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return isError && <Banner tone="warning" title={t('onboarding.checklist.loadFailed')} action={action} />;
  }

  const steps = listSteps(branch);
  const doneCount = steps.filter(({ name }) => setup[name]).length;
  return (
    <RowGroup>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="cardTitle" role="heading">
            {t(doneCount === steps.length ? 'onboarding.checklist.completeTitle' : 'onboarding.checklist.title')}
          </Text>
          <Text variant="detail">{t('onboarding.checklist.progress', { done: doneCount, total: steps.length })}</Text>
        </View>
        <View style={styles.progress}>
          <ProgressBar progress={doneCount / steps.length} color={colors.brand} trackColor={colors.deepCream} />
        </View>
      </View>
      {steps.map((step) => (
        <StepRow key={step.name} step={step} isDone={setup[step.name]} />
      ))}
    </RowGroup>
  );
}

/** What the owner can prepare while the marketplace reviews the workspace. */
export function SetupChecklist() {
  const { status, role } = useWorkspace();
  return status === 'pending_review' && role === 'owner' && <SetupSteps />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: sizes.cardPadding },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  progress: { overflow: 'hidden', borderRadius: radii.full },
});
