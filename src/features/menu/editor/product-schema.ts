import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isolateLtr } from '@/src/lib/bidi';
import { normalizeDigits } from '@/src/lib/digits';
import type { Language } from '@/src/lib/language';
import { formatMoney } from '@/src/lib/money';
import { MAX_AMOUNT_QAR, parseMoneyInput } from '@/src/lib/money-input';
import { createNamePairSchema, createTextSchema, TEXT_MAX_LENGTH } from '@/src/lib/text-rules';

export const MAX_GROUP_COUNT = 20;
export const MAX_OPTION_COUNT = 100;
const MAX_DAILY_LIMIT = 1_000_000;

type ProductSchema = ReturnType<typeof createProductSchema>;
/** What the inputs hold. Numbers are text. */
export type ProductDraft = z.input<ProductSchema>;
export type GroupDraft = ProductDraft['variantGroups'][number];
export type OptionDraft = GroupDraft['options'][number];
export type ValidProduct = z.output<ProductSchema>;

/** Returns NaN unless `text` is a whole number. */
export function parseCount(text: string): number {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** `continue` lets the rules of the enclosing object run too, so that one save reports every error. */
function reportError(context: z.RefinementCtx, message: string, path: string[] = []): void {
  context.addIssue({ code: 'custom', message, path, continue: true });
}

function validateMoney(t: TFunction, text: string, context: z.RefinementCtx): string {
  const result = parseMoneyInput(text);
  if ('amountQar' in result) return result.amountQar;
  reportError(context, t(`product.errors.money.${result.error}`, { limit: isolateLtr(formatMoney(MAX_AMOUNT_QAR)) }));
  return text;
}

function validateCount(t: TFunction, text: string, limit: number, context: z.RefinementCtx): number {
  const count = parseCount(text);
  if (Number.isNaN(count) || count > limit) reportError(context, t('product.errors.count', { limit }));
  return count;
}

function createGroupSchema(t: TFunction, language: Language) {
  // `useFieldArray` reserves `id` for its own keys.
  const namedRecordSchema = createNamePairSchema(t, language).safeExtend({ savedId: z.string().nullable() });
  const countSchema = z.string().transform((text, context) => validateCount(t, text, MAX_OPTION_COUNT, context));
  const optionSchema = namedRecordSchema.safeExtend({
    priceDeltaQar: z.string().transform((text, context) => validateMoney(t, text.trim() || '0', context)),
  });

  return namedRecordSchema
    .safeExtend({ required: z.boolean(), min: countSchema, max: countSchema, options: z.array(optionSchema) })
    .superRefine(({ required, min, max, options }, context) => {
      if (required && min < 1) reportError(context, t('product.errors.requiredMin'), ['min']);
      if (max < 1) reportError(context, t('product.errors.maxBelowOne'), ['max']);
      else if (min > max) reportError(context, t('product.errors.minAboveMax'), ['min']);
      if (max > options.length) {
        reportError(context, t('product.errors.maxAboveOptions', { total: options.length }), ['max']);
      }
    });
}

export function createProductSchema(t: TFunction, language: Language) {
  return createNamePairSchema(t, language).safeExtend({
    imageUrl: z.string().nullable(),
    priceQar: z.string().transform((text, context) => validateMoney(t, text, context)),
    descEn: createTextSchema(t, TEXT_MAX_LENGTH),
    descAr: createTextSchema(t, TEXT_MAX_LENGTH),
    categoryId: z.string().min(1, t('product.errors.category')),
    dailyLimit: z
      .string()
      .transform((text, context) => (text.trim() ? validateCount(t, text, MAX_DAILY_LIMIT, context) : null)),
    // Only the switches that the user changed, so that the others follow the server.
    availabilityChanges: z.array(z.object({ branchId: z.string(), available: z.boolean() })),
    variantGroups: z.array(createGroupSchema(t, language)),
  });
}
