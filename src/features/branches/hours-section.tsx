import { useController, useFormState } from 'react-hook-form';

import type { BranchFormValues } from './branch-form-values';
import { HoursEditor } from './hours/hours-editor';
import { HoursOverridesEditor } from './hours/hours-overrides-editor';

export function HoursSection() {
  const { errors } = useFormState<BranchFormValues>();
  const hours = useController<BranchFormValues, 'hours'>({ name: 'hours' }).field;
  const overrides = useController<BranchFormValues, 'hoursOverrides'>({ name: 'hoursOverrides' }).field;

  return (
    <>
      <HoursEditor value={hours.value} onChange={hours.onChange} errors={errors.hours} />
      <HoursOverridesEditor value={overrides.value} onChange={overrides.onChange} errors={errors.hoursOverrides} />
    </>
  );
}
