import type { Download } from '@playwright/test';

import type { App } from '../fixtures/app';

export const IMPORT_ROUTE = '**/menu/import?*';
export const APPLY_ROUTE = '**/menu/import?dryRun=false';
export const CSV_HEADER = 'category_en,category_ar,name_en,name_ar,price';

const DISHES = [
  ['Machboos', 'مجبوس'],
  ['Biryani', 'برياني'],
  ['Shawarma', 'شاورما'],
  ['Kebab', 'كباب'],
] as const;

/** Product `n` is "<dish> n", in the category "<dish> corner", and costs `n`.50 QAR. */
export function generateMenuRows(productCount: number): string[] {
  return Array.from({ length: productCount / DISHES.length }).flatMap((_, groupIndex) =>
    DISHES.map(([en, ar], dishIndex) => {
      const number = groupIndex * DISHES.length + dishIndex + 1;
      return `${en} corner,ركن ال${ar},${en} ${number},${ar} ${number},${number}.50`;
    }),
  );
}

export function buildCsv(rows: string[], header = CSV_HEADER): Buffer {
  return Buffer.from([header, ...rows].join('\r\n'));
}

/** Presses whichever button opens the picker in the current step. */
export async function chooseFile(app: App, buffer: Buffer, name = 'menu.csv'): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app
    .getButton(app.t('spreadsheet.chooseFile'))
    .or(app.getButton(app.t('spreadsheet.chooseAnotherFile')))
    .or(app.getButton(app.t('spreadsheet.changeFile')))
    .click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function downloadFile(app: App, file: 'template' | 'xlsx' | 'csv'): Promise<Download> {
  const download = app.page.waitForEvent('download');
  await app.page.getByRole('button', { name: app.t(`spreadsheet.${file}.title`) }).click();
  return download;
}
