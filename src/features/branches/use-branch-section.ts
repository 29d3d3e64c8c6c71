import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';

import type { IconName } from '@/src/components/icon';

import type { BranchFormValues, ValidBranchValues } from './branch-form-values';

interface BranchSection {
  name: 'general' | 'hours' | 'location';
  icon: IconName;
  fields: (keyof BranchFormValues)[];
}

export const BRANCH_SECTIONS: [BranchSection, ...BranchSection[]] = [
  {
    name: 'general',
    icon: 'storefront-outline',
    fields: ['nameEn', 'nameAr', 'area', 'addressText', 'prepMinutes', 'pickupPaused'],
  },
  { name: 'hours', icon: 'time-outline', fields: ['hours', 'hoursOverrides'] },
  { name: 'location', icon: 'map-outline', fields: ['pin'] },
];

export function openSection({ name }: BranchSection): void {
  router.setParams({ section: name });
}

/** Returns the section of the route's `section` parameter. A refused save opens the first section with an error. */
export function useBranchSection(form: UseFormReturn<BranchFormValues, unknown, ValidBranchValues>) {
  const params = useLocalSearchParams<{ section?: string }>();
  const { errors, submitCount } = useFormState({ control: form.control });
  const section = BRANCH_SECTIONS.find(({ name }) => name === params.section) ?? BRANCH_SECTIONS[0];
  const invalidSections = BRANCH_SECTIONS.filter(({ fields }) => fields.some((field) => errors[field]));

  const openInvalidSection = useEffectEvent(() => {
    if (invalidSections[0] && !invalidSections.includes(section)) openSection(invalidSections[0]);
  });
  // The form cannot focus an input while its section is unmounted.
  const focusInvalidField = useEffectEvent(() => {
    const invalidField = section.fields.find((field) => errors[field]);
    if (invalidField) form.setFocus(invalidField);
  });
  useEffect(() => openInvalidSection(), [submitCount]);
  useEffect(() => focusInvalidField(), [section]);

  return { section, invalidSections };
}
