import { useState } from 'react';

/** Tracks the image fields of one form. Pass `trackUpload` to each as `onBusyChange`. */
export function usePendingUploads() {
  const [uploadCount, setUploadCount] = useState(0);
  return {
    isUploading: uploadCount > 0,
    trackUpload: (isBusy: boolean) => setUploadCount((count) => count + (isBusy ? 1 : -1)),
  };
}
