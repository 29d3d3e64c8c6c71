import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from './api-context';
import { getBody } from './client';
import { queryKeys } from './query-keys';
import { useShareDownload } from './use-share-download';
import { useWorkspace } from './workspaces';

export const SPREADSHEET_MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
} as const;

export interface MenuFile {
  resource: 'export' | 'template';
  format: keyof typeof SPREADSHEET_MIME_TYPES;
}

/** Returns a function that shares the file as `baseName`, followed by the extension of its format. */
export function useShareMenuFile({ resource, format }: MenuFile): (baseName: string) => Promise<void> {
  const shareDownload = useShareDownload();
  const { id } = useWorkspace();
  return (baseName) =>
    shareDownload({
      path: `/workspaces/${id}/menu/${resource}`,
      query: { format },
      fileName: `${baseName}.${format}`,
      mimeType: SPREADSHEET_MIME_TYPES[format],
    });
}

/** With `dryRun`, the server reports the changes and writes nothing. */
export function useImportMenu() {
  const api = useApi();
  const { id } = useWorkspace();
  return useMutation({
    mutationFn: ({ file, dryRun }: { file: Blob; dryRun: boolean }) => {
      const formData = new FormData();
      formData.append('file', file);
      const body = formData as unknown as { file: string };
      return getBody(api.POST('/workspaces/{id}/menu/import', { params: { path: { id }, query: { dryRun } }, body }));
    },
  });
}

/** An import changes categories, products, the activity list and the setup checklist. */
export function useRefetchImportedData(): () => void {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.workspaceData(useWorkspace().id);
  return () => void queryClient.invalidateQueries({ queryKey });
}
