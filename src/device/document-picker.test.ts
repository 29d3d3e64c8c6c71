import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from './document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri: string) => ({ uri })) }));

const ASSET = { name: 'القائمة.xlsx', uri: 'file:///cache/DocumentPicker/random.xlsx', lastModified: 0 };

beforeEach(() => jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [ASSET] }));

test('asks for a cached copy of a document of the given types', async () => {
  await documentPicker.pickDocument(['text/*']);

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: ['text/*'], copyToCacheDirectory: true });
});

test('resolves to the copy, with the original name', async () => {
  await expect(documentPicker.pickDocument(['text/*'])).resolves.toEqual({
    name: ASSET.name,
    file: { uri: ASSET.uri },
  });
});

test('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(documentPicker.pickDocument(['text/*'])).resolves.toBeNull();
});
