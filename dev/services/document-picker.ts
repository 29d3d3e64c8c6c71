import type { DocumentPicker } from '@/src/services/files';

import { openFileDialog } from './file-dialog';

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const file = await openFileDialog(mimeTypes.join(','));
    return file ? { name: file.name, file } : null;
  },
};
