import { shareAsync } from 'expo-sharing';

import { fileSharer } from './file-sharer';

const mockFile = { create: jest.fn(), write: jest.fn() };

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments: string[]) => ({ ...mockFile, uri: segments.join('/') })),
}));

const DESCRIPTION = { fileName: 'menu.csv', mimeType: 'text/csv' };

test('a new file replaces an earlier one of the same name', () => {
  fileSharer.createFile(DESCRIPTION);

  expect(mockFile.create).toHaveBeenCalledWith({ overwrite: true });
});

test('a chunk is written at the end of the file', () => {
  const chunk = Uint8Array.of(0xef, 0xbb, 0xbf);

  fileSharer.createFile(DESCRIPTION).append(chunk);

  expect(mockFile.write).toHaveBeenCalledWith(chunk, { append: true });
});

test('shares the file from the cache directory with its type', async () => {
  await fileSharer.createFile(DESCRIPTION).share();

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/menu.csv', { mimeType: 'text/csv' });
});
