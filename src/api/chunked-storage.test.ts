import AsyncStorage from '@react-native-async-storage/async-storage';

import { chunkedStorage, MAX_CHUNKED_VALUE_BYTES } from './chunked-storage';

/** Three million bytes. The first letter puts a surrogate pair across every even index. */
const LARGE_VALUE = `a${'🍔'.repeat(750_000)}`;

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function readChunks(): Promise<Buffer[]> {
  const entries = await AsyncStorage.multiGet(await listKeys('menu/'));
  return entries.map(([, value]) => Buffer.from(String(value)));
}

test('a large value reads back unchanged', async () => {
  await chunkedStorage.setItem('menu', LARGE_VALUE);

  expect((await chunkedStorage.getItem('menu')) === LARGE_VALUE).toBe(true);
});

test('no chunk exceeds one megabyte', async () => {
  await chunkedStorage.setItem('menu', LARGE_VALUE);

  expect(Math.max(...(await readChunks()).map((chunk) => chunk.length))).toBeLessThan(1_000_000);
});

test('no chunk divides a surrogate pair', async () => {
  await chunkedStorage.setItem('menu', LARGE_VALUE);

  expect(Buffer.concat(await readChunks()).includes('\uFFFD')).toBe(false);
});

test('a value over the limit is refused', async () => {
  await expect(chunkedStorage.setItem('menu', 'a'.repeat(MAX_CHUNKED_VALUE_BYTES + 1))).rejects.toThrow(RangeError);
});

test('an interrupted write reads as no value', async () => {
  await chunkedStorage.setItem('menu', 'previous');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk is full'));
  await expect(chunkedStorage.setItem('menu', LARGE_VALUE)).rejects.toThrow('Disk is full');

  expect(await chunkedStorage.getItem('menu')).toBeNull();
});

test('a removal during a write leaves nothing', async () => {
  await Promise.all([chunkedStorage.setItem('menu', LARGE_VALUE), chunkedStorage.removeItem('menu')]);

  expect(await listKeys('menu')).toEqual([]);
});
