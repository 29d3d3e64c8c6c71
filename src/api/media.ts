import { useMutation } from '@tanstack/react-query';

import { useApi } from './api-context';
import { getBody, type ApiClient } from './client';

/** Resolves to the URL that image fields of other requests accept. */
export async function uploadImage(api: ApiClient, file: Blob): Promise<string> {
  const formData = new FormData();
  formData.append('file', file);
  // The generated type describes the multipart body as an object of strings; the client sends FormData unchanged.
  const { url } = await getBody(api.POST('/media', { body: formData as unknown as { file: string } }));
  return url;
}

export function useUploadImage() {
  const api = useApi();
  return useMutation({ mutationFn: (file: Blob) => uploadImage(api, file) });
}
