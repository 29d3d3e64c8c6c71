import type { TFunction } from 'i18next';

export function formatGroupSummary(t: TFunction, required: boolean, optionCount: number): string {
  return t('product.summaryPair', {
    first: t(required ? 'product.groups.required' : 'product.groups.optional'),
    second: t('product.options.count', { count: optionCount }),
  });
}

/** Returns undefined while the numbers form no valid rule, NaN included. */
export function describeSelectionRule(t: TFunction, required: boolean, min: number, max: number): string | undefined {
  const isValid = min <= max && max >= 1 && (min >= 1 || !required);
  if (!isValid) return undefined;
  if (required) return t(min === max ? 'product.groups.rule.exact' : 'product.groups.rule.range', { min, max });
  if (min <= 1) return t('product.groups.rule.upTo', { max });
  return t(min === max ? 'product.groups.rule.noneOrExact' : 'product.groups.rule.noneOrRange', { min, max });
}
