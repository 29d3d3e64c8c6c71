import { Buffer } from 'node:buffer';

import type { FileDescription, FileSharer } from '@/src/services/files';

/** `sharedFiles` lists what reached the share sheet, with the content decoded as UTF-8. */
export function createFakeFileSharer() {
  const sharedFiles: (FileDescription & { text: string })[] = [];
  const createFile: FileSharer['createFile'] = (description) => {
    const chunks: Uint8Array[] = [];
    return {
      append: (chunk) => void chunks.push(chunk),
      share: () => Promise.resolve(void sharedFiles.push({ ...description, text: Buffer.concat(chunks).toString() })),
    };
  };
  return { createFile, sharedFiles };
}
