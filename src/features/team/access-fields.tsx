import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Branch } from '@/src/api/schema';
import type { MemberAccess } from '@/src/api/team';
import { useWorkspace } from '@/src/api/workspaces';
import { Chip } from '@/src/components/chip';
import { ChipGroup } from '@/src/components/chip-group';
import { FieldError } from '@/src/components/field-error';
import { FormCard } from '@/src/components/form-card';
import { Note } from '@/src/components/note';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { getAssignableRoles } from '@/src/lib/roles';

/** Requires a `FormProvider` whose values include `role`. */
export function RoleField() {
  const { t } = useTranslation();
  const roles = getAssignableRoles(useWorkspace().role);
  const { field, fieldState } = useController<MemberAccess, 'role'>({ name: 'role' });

  return (
    <FormCard title={t('team.access.role')} icon="key-outline">
      <ChipGroup>
        {roles.map((role) => (
          <Chip
            key={role}
            label={t(`common.roles.${role}`)}
            isSelected={role === field.value}
            onPress={() => field.onChange(role)}
          />
        ))}
      </ChipGroup>
      <Note icon="shield-checkmark-outline" text={t(`team.access.roleNotes.${field.value}`)} />
      <FieldError message={fieldState.error?.message} />
    </FormCard>
  );
}

/** Requires a `FormProvider` whose values include `branchIds`. */
export function BranchesField({ branches, description }: { branches: Branch[]; description: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController<MemberAccess, 'branchIds'>({ name: 'branchIds' });

  // The ids keep the order of `branches`, so that undoing a change makes the form pristine again.
  function toggleBranch(toggledId: string): void {
    const isSelected = (id: string) => (id === toggledId ? !field.value.includes(id) : field.value.includes(id));
    field.onChange(branches.map(({ id }) => id).filter(isSelected));
  }

  return (
    <FormCard title={t('team.access.branches')} icon="storefront-outline" description={description}>
      <ChipGroup>
        {branches.map((branch) => (
          <Chip
            key={branch.id}
            isMultiSelect
            label={localizeName(branch, language)}
            isSelected={field.value.includes(branch.id)}
            onPress={() => toggleBranch(branch.id)}
          />
        ))}
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
    </FormCard>
  );
}
