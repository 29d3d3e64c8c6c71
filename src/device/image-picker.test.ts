import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { ImageSize } from '@/src/lib/image-limits';

import { imagePicker } from './image-picker';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  PermissionStatus: { DENIED: 'denied' },
}));

/** Makes the user choose a photo of `size`, whose saved files have `byteCounts` bytes in turn. */
function mockPhoto(size: ImageSize, byteCounts = [500_000]) {
  const saveAsync = jest.fn(({ compress }) => Promise.resolve({ uri: `file:///cache/${compress}.jpg` }));
  const release = jest.fn();
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: () => Promise.resolve({ ...size, saveAsync, release }),
    release,
  };
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.heic' }] });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  (File as unknown as jest.Mock).mockImplementation((uri: string) => ({ uri, size: byteCounts.shift() }));
  return { resize: context.resize, saveAsync, release };
}

function mockPermission(status: string): void {
  (getMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ status });
}

beforeEach(() => mockPermission('undetermined'));

test.each([
  { size: { width: 4032, height: 3024 }, expected: { width: 1600, height: 1200 } },
  { size: { width: 3024, height: 4032 }, expected: { width: 1200, height: 1600 } },
  { size: { width: 800, height: 600 }, expected: { width: 800, height: 600 } },
  { size: { width: 9000, height: 2 }, expected: { width: 1600, height: 1 } },
])('resizes $size to $expected', async ({ size, expected }) => {
  const { resize } = mockPhoto(size);

  await imagePicker.pickImage();

  expect(resize).toHaveBeenCalledWith(expected);
});

test('saves any photo as a JPEG', async () => {
  const { saveAsync } = mockPhoto({ width: 800, height: 600 });

  await imagePicker.pickImage();

  expect(saveAsync.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.8 }]]);
});

test('lowers the quality until the file is under 2 MB', async () => {
  mockPhoto({ width: 1600, height: 1600 }, [2_000_000, 1_999_999]);

  expect(await imagePicker.pickImage()).toEqual({
    status: 'picked',
    file: { uri: 'file:///cache/0.6.jpg', size: 1_999_999 },
  });
});

test('rejects a photo that is too large at every quality', async () => {
  mockPhoto({ width: 1600, height: 1600 }, [4_000_000, 3_000_000, 2_000_000]);

  await expect(imagePicker.pickImage()).rejects.toThrow('not under 2000000 bytes');
});

test('releases both bitmaps and their context', async () => {
  const { release } = mockPhoto({ width: 800, height: 600 });

  await imagePicker.pickImage();

  expect(release).toHaveBeenCalledTimes(3);
});

test('reports a closed picker as cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage()).toEqual({ status: 'cancelled' });
});

test('reports a failure while photo access is denied as denied', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Failed to read picked image'));
  mockPermission('denied');

  expect(await imagePicker.pickImage()).toEqual({ status: 'denied' });
});
