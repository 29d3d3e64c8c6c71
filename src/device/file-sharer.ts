import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/src/services/files';

export const fileSharer: FileSharer = {
  createFile({ fileName, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    return {
      append: (chunk) => file.write(chunk, { append: true }),
      // Android takes the type from `mimeType`, and iOS from the extension.
      share: () => shareAsync(file.uri, { mimeType }),
    };
  },
};
