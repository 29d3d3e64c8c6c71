import type { FileSharer } from '@/src/services/files';

/** A download takes the role of the share sheet. */
export const fileSharer: FileSharer = {
  createFile({ fileName, mimeType }) {
    const chunks: BlobPart[] = [];
    return {
      append: (chunk) => void chunks.push(chunk),
      async share() {
        const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
        URL.revokeObjectURL(href);
      },
    };
  },
};
