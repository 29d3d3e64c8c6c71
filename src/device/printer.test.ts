import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printer } from './printer';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(() => Promise.resolve({ uri: 'file:///cache/Print/random.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join('/');
    return { uri, move: (target: { uri: string }, options: object) => mockMoveFile(uri, target.uri, options) };
  }),
}));

const DOCUMENT = { name: 'A-1042', html: '<p>A-1042</p>', widthMm: 80, heightMm: 297 };
const EXPECTED_OPTIONS = { html: '<p>A-1042</p>', width: 227, height: 842 };

test('prints with the page size in points', async () => {
  await printer.print(DOCUMENT);

  expect(printAsync).toHaveBeenCalledWith(EXPECTED_OPTIONS);
});

test('a cancelled print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(printer.print(DOCUMENT)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_PRINTING_JOB_FAILED' });
  jest.mocked(printAsync).mockRejectedValueOnce(error);

  await expect(printer.print(DOCUMENT)).rejects.toBe(error);
});

test('renders the PDF with the page size in points', async () => {
  await printer.sharePdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith(EXPECTED_OPTIONS);
});

test('shares the PDF under the name of the document', async () => {
  await printer.sharePdf(DOCUMENT);

  expect(mockMoveFile).toHaveBeenCalledWith('file:///cache/Print/random.pdf', 'file:///cache/A-1042.pdf', {
    overwrite: true,
  });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/A-1042.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
