import AsyncStorage from '@react-native-async-storage/async-storage';

/** At most 750 KB in UTF-8. Android cannot read a value of more than about 2 MB. */
const CHUNK_LENGTH = 250_000;
/** Android's database holds 6 MB in total, and a full database would refuse the orders. */
export const MAX_CHUNKED_VALUE_BYTES = 4_000_000;

const ENDS_WITH_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

let lastOperation: Promise<unknown> = Promise.resolve();

/** An operation takes several storage calls, which must not interleave with those of another. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

function splitIntoChunks(value: string): string[] {
  const chunks = [];
  for (let startIndex = 0; startIndex < value.length;) {
    // Native storage would replace each half of a divided surrogate pair.
    const chunk = value.slice(startIndex, startIndex + CHUNK_LENGTH);
    const isPairDivided = chunk.length === CHUNK_LENGTH && ENDS_WITH_HIGH_SURROGATE.test(chunk.slice(-1));
    chunks.push(isPairDivided ? chunk.slice(0, -1) : chunk);
    startIndex += isPairDivided ? CHUNK_LENGTH - 1 : CHUNK_LENGTH;
  }
  return chunks;
}

async function readChunks(key: string): Promise<string | null> {
  const chunkCount = await AsyncStorage.getItem(key);
  if (chunkCount === null) return null;
  let value = '';
  // One call per chunk lets other reads and writes run in between.
  for (let index = 0; index < Number(chunkCount); index++) value += await AsyncStorage.getItem(`${key}/${index}`);
  return value;
}

async function deleteChunks(key: string): Promise<void> {
  await AsyncStorage.removeItem(key);
  const chunkKeys = (await AsyncStorage.getAllKeys()).filter((storedKey) => storedKey.startsWith(`${key}/`));
  if (chunkKeys.length > 0) await AsyncStorage.multiRemove(chunkKeys);
}

async function writeChunks(key: string, value: string): Promise<void> {
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_CHUNKED_VALUE_BYTES) {
    throw new RangeError(`The value of key ${key} has ${byteCount} bytes; the limit is ${MAX_CHUNKED_VALUE_BYTES}`);
  }
  const chunks = splitIntoChunks(value);
  await deleteChunks(key);
  for (const [index, chunk] of chunks.entries()) await AsyncStorage.setItem(`${key}/${index}`, chunk);
  // The count is written last, so an interrupted write reads as no value.
  await AsyncStorage.setItem(key, String(chunks.length));
}

/** AsyncStorage for a large value: `key` holds the chunk count, and `key/0`, `key/1` and so on hold the chunks. */
export const chunkedStorage = {
  getItem: (key: string) => enqueueOperation(() => readChunks(key)),
  setItem: (key: string, value: string) => enqueueOperation(() => writeChunks(key, value)),
  removeItem: (key: string) => enqueueOperation(() => deleteChunks(key)),
};
