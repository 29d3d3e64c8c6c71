export const MAX_IMAGE_EDGE_PIXELS = 1600;
/** The server refuses an upload of this size or more. */
export const IMAGE_SIZE_LIMIT_BYTES = 2_000_000;

const JPEG_QUALITIES = [0.8, 0.6, 0.4];

export interface ImageSize {
  width: number;
  height: number;
}

/** Keeps the aspect ratio, and never enlarges. */
export function getUploadSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_IMAGE_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Resolves to the JPEG of the highest quality that is under `IMAGE_SIZE_LIMIT_BYTES`. */
export async function encodeUnderSizeLimit(encodeJpeg: (quality: number) => Promise<Blob>): Promise<Blob> {
  for (const quality of JPEG_QUALITIES) {
    const file = await encodeJpeg(quality);
    if (file.size < IMAGE_SIZE_LIMIT_BYTES) return file;
  }
  throw new Error(`The image is not under ${IMAGE_SIZE_LIMIT_BYTES} bytes at qualities ${JPEG_QUALITIES.join(', ')}`);
}
