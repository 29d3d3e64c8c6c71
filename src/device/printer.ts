import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrintDocument, Printer } from '@/src/services/types';

const POINTS_PER_MM = 72 / 25.4;

function getPrintOptions({ html, widthMm, heightMm }: PrintDocument) {
  return { html, width: Math.round(widthMm * POINTS_PER_MM), height: Math.round(heightMm * POINTS_PER_MM) };
}

/** iOS rejects with this code when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async print(document) {
    try {
      await printAsync(getPrintOptions(document));
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },

  async sharePdf(document) {
    const { uri } = await printToFileAsync(getPrintOptions(document));
    // The recipient sees the file name, which expo-print chooses at random.
    const namedFile = new File(Paths.cache, `${document.name}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
