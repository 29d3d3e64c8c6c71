import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '@/src/services/files';

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    // The copy stays readable and unchanged after the picker closes. It has a random name.
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { name: asset.name, file: new File(asset.uri) } : null;
  },
};
