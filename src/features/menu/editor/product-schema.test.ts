import { i18n } from '@/src/i18n/i18n';
import { buildProduct, buildVariantGroup } from '@/src/testing/menu-factories';

import { copyGroup, createProductDraft } from './product-draft';
import { createProductSchema, type GroupDraft, type ProductDraft } from './product-schema';

function parseDraft(overrides: Partial<ProductDraft>) {
  const schema = createProductSchema(i18n.getFixedT('en'), 'en');
  return schema.safeParse({ ...createProductDraft(buildProduct()), ...overrides });
}

function listErrorPaths(overrides: Partial<ProductDraft>): string[] {
  return (parseDraft(overrides).error?.issues ?? []).map(({ path }) => path.join('.')).sort();
}

function buildGroups(overrides: Partial<GroupDraft>): Partial<ProductDraft> {
  return { variantGroups: [{ ...copyGroup(buildVariantGroup()), ...overrides }] };
}

test.each<[Partial<GroupDraft>, string]>([
  [{ max: '3' }, 'max'],
  [{ min: '2', max: '1' }, 'min'],
  [{ required: true, min: '0' }, 'min'],
  [{ required: false, min: '0', max: '0' }, 'max'],
  [{ max: '' }, 'max'],
  [{ min: '1.5' }, 'min'],
  [{ nameEn: ' ', nameAr: '' }, 'nameEn'],
])('a group of two options with %j has an error at %s', (overrides, field) => {
  expect(listErrorPaths(buildGroups(overrides))).toEqual([`variantGroups.0.${field}`]);
});

test('an optional group may have a minimum above 0', () => {
  expect(listErrorPaths(buildGroups({ required: false, min: '2', max: '2' }))).toEqual([]);
});

test('one validation reports the errors of every level', () => {
  const option = { savedId: null, nameEn: '', nameAr: '', priceDeltaQar: '-1' };

  const paths = listErrorPaths({
    nameEn: '',
    nameAr: '',
    priceQar: '',
    ...buildGroups({ max: '3', options: [option] }),
  });

  expect(paths).toEqual([
    'nameEn',
    'priceQar',
    'variantGroups.0.max',
    'variantGroups.0.options.0.nameEn',
    'variantGroups.0.options.0.priceDeltaQar',
  ]);
});

test.each([
  ['', null],
  ['0', 0],
  ['٤٠', 40],
])('the daily limit "%s" is saved as %s', (dailyLimit, expectedLimit) => {
  expect(parseDraft({ dailyLimit }).data?.dailyLimit).toBe(expectedLimit);
});

test.each(['-1', '2.5', '1000001'])('the daily limit "%s" is refused', (dailyLimit) => {
  expect(listErrorPaths({ dailyLimit })).toEqual(['dailyLimit']);
});
