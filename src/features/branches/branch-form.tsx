import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BranchFields } from '@/src/api/branches';
import type { Branch } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { Screen } from '@/src/components/screen';
import { showToast } from '@/src/components/show-toast';
import { useDiscardGuard } from '@/src/components/use-discard-guard';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { useWindowLayout } from '@/src/lib/use-window-layout';
import { sizes, spacing } from '@/src/theme/spacing';

import { ArchiveBranch } from './archive-branch';
import { createBranchSchema, NEW_BRANCH, pickChangedFields, toBranchFields, toFormValues } from './branch-form-values';
import { returnToBranches } from './branch-navigation';
import { GeneralSection } from './general-section';
import { HoursSection } from './hours-section';
import { LocationSection } from './location-section';
import { SectionPicker } from './section-picker';
import { useBranchSection } from './use-branch-section';

const SECTION_COMPONENTS = { general: GeneralSection, hours: HoursSection, location: LocationSection };

interface BranchFormProps {
  /** Undefined for a new branch. */
  branch?: Branch;
  saveBranch(submission: { fields: BranchFields; changedFields: Partial<BranchFields> }): Promise<unknown>;
}

export function BranchForm({ branch, saveBranch }: BranchFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isWide } = useWindowLayout();
  const isOwner = useWorkspace().role === 'owner';
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);
  const savedValues = toFormValues(branch ?? NEW_BRANCH);
  const form = useForm({
    resolver: zodResolver(createBranchSchema(t, language)),
    // A change from another device updates the fields that the user has not edited.
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  // The Retry of a toast runs the callback of an earlier render, which must compare with the current values too.
  const savedValuesRef = useRef(savedValues);
  useEffect(() => {
    savedValuesRef.current = savedValues;
  });
  const { section, invalidSections } = useBranchSection(form);
  const { discardSheet, allowLeave } = useDiscardGuard(form.formState.isDirty);
  const SectionFields = SECTION_COMPONENTS[section.name];

  function leaveWithToast(title: string): void {
    showToast({ tone: 'success', title });
    allowLeave();
    returnToBranches();
  }

  const { buttonProps, formError } = useFormSubmit(form, async (values) => {
    const fields = toBranchFields(values);
    await saveBranch({ fields, changedFields: pickChangedFields(fields, form.getValues(), savedValuesRef.current) });
    leaveWithToast(t(branch ? 'branches.saved' : 'branches.added'));
  });
  const errorMessage = invalidSections.length > 0 ? t('branches.invalid') : formError;

  const archiveControl = branch && isOwner && section.name === 'general' && (
    <ArchiveBranch
      branch={branch}
      isConfirming={isConfirmingArchive}
      onConfirmingChange={setIsConfirmingArchive}
      onArchived={leaveWithToast}
    />
  );
  const saveControl = (
    <>
      {errorMessage && <Banner tone="error" title={errorMessage} />}
      <Button icon="checkmark" label={t(branch ? 'branches.save' : 'branches.add')} {...buttonProps} />
    </>
  );

  return (
    <Screen
      title={branch ? localizeName(branch, language) : t('branches.newTitle')}
      subtitle={branch && t(`common.branchState.${branch.openState}`)}
      hasBackButton
      maxWidth={isWide ? sizes.columnPairMaxWidth : undefined}
      // At the end of this long form, the question and its refusal would open below the visible area.
      footer={isConfirmingArchive && archiveControl ? archiveControl : saveControl}
    >
      <View style={isWide ? styles.row : styles.stack}>
        <SectionPicker section={section} invalidSections={invalidSections} />
        <View style={[styles.stack, isWide && styles.fields]}>
          <FormProvider {...form}>
            <SectionFields />
          </FormProvider>
          {!isConfirmingArchive && archiveControl}
        </View>
      </View>
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.xxl },
  fields: { flex: 1 },
});
