import { encodeUnderSizeLimit, getUploadSize } from '@/src/lib/image-limits';
import type { ImagePicker } from '@/src/services/types';

import { openFileDialog } from './file-dialog';
import { STORAGE_KEYS } from './storage-keys';

async function createUploadFile(source: File): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = getUploadSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return encodeUnderSizeLimit(async (quality) => {
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new File([jpeg], 'image.jpg', { type: jpeg.type });
  });
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    if (localStorage.getItem(STORAGE_KEYS.photoAccess) === 'denied') return { status: 'denied' };
    const source = await openFileDialog('image/*');
    return source ? { status: 'picked', file: await createUploadFile(source) } : { status: 'cancelled' };
  },
};
