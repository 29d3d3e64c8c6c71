import type { PrintDocument, Printer } from '@/src/services/types';

/** Opens the document in a new tab, from which the browser can print it or save it as a PDF. */
async function openDocument({ name, html }: PrintDocument): Promise<void> {
  const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  if (!tab) throw new Error(`The browser blocked the tab for document ${name}`);
}

export const printer: Printer = { print: openDocument, sharePdf: openDocument };
