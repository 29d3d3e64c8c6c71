import type { Client } from 'openapi-fetch';

import type { FileDescription, FileSharer } from '@/src/services/files';
import { useServices } from '@/src/services/services-context';

import { useApi } from './api-context';
import { awaitWithTimeout, getBody, type ApiClient } from './client';

type Query = Record<string, string | undefined>;

/** Any path that answers a GET with a file. */
type DownloadPaths = Record<
  string,
  { get: { parameters: { query?: Query }; responses: { 200: { content: { 'application/octet-stream': string } } } } }
>;

export interface DownloadRequest extends FileDescription {
  path: string;
  query?: Query;
}

/**
 * Writes each chunk to the file as it arrives, so memory does not grow with the file. The timeout applies to each
 * chunk. `File.downloadFileAsync` is unsuitable, because it discards the body of a refusal.
 */
export async function shareDownload(api: ApiClient, fileSharer: FileSharer, download: DownloadRequest): Promise<void> {
  const { path, query, ...description } = download;
  const controller = new AbortController();
  const body = await getBody(
    (api as unknown as Client<DownloadPaths>).GET(path, {
      params: { query },
      parseAs: 'stream',
      fetch: (request) => awaitWithTimeout(fetch(request, { signal: controller.signal }), controller),
    }),
  );
  if (!body) throw new Error(`Expected a body in the response for path ${path}`);

  const file = fileSharer.createFile(description);
  const reader = body.getReader();
  while (true) {
    const { done, value } = await awaitWithTimeout(reader.read(), controller);
    if (done) return file.share();
    file.append(value);
  }
}

/** The function downloads a file and opens the share sheet. Rejects with `ApiError` or `TransportError`. */
export function useShareDownload(): (download: DownloadRequest) => Promise<void> {
  const api = useApi();
  const { fileSharer } = useServices();
  return (download) => shareDownload(api, fileSharer, download);
}
