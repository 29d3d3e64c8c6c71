import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync, PermissionStatus } from 'expo-image-picker';

import { encodeUnderSizeLimit, getUploadSize } from '@/src/lib/image-limits';
import type { ImagePicker } from '@/src/services/types';

async function createUploadFile(sourceUri: string): Promise<Blob> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker may report a size of 0. The decoded image always has one, with its EXIF orientation applied.
  const source = await context.renderAsync();
  const resized = await context.resize(getUploadSize(source)).renderAsync();
  try {
    return await encodeUnderSizeLimit(async (quality) => {
      const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      // Expo's fetch cannot send React Native's `{ uri, name, type }` form part.
      return new File(uri);
    });
  } finally {
    // The bitmaps are native memory, which the garbage collector frees late.
    for (const sharedObject of [resized, source, context]) sharedObject.release();
  }
}

/** The system pickers need no permission, so none is requested: it only explains a selection that failed. */
export const imagePicker: ImagePicker = {
  async pickImage() {
    try {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      const asset = assets?.[0];
      return asset ? { status: 'picked', file: await createUploadFile(asset.uri) } : { status: 'cancelled' };
    } catch (error) {
      const permission = await getMediaLibraryPermissionsAsync();
      if (permission.status === PermissionStatus.DENIED) return { status: 'denied' };
      throw error;
    }
  },
};
