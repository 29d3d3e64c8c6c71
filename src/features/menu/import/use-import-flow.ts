import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SPREADSHEET_MIME_TYPES, useImportMenu, useRefetchImportedData } from '@/src/api/menu-files';
import type { MenuImport } from '@/src/api/schema';
import { showToast } from '@/src/components/show-toast';
import { getErrorMessage } from '@/src/i18n/get-error-message';
import { TransportError } from '@/src/lib/request-errors';
import type { PickedDocument } from '@/src/services/files';
import { useServices } from '@/src/services/services-context';

export const MAX_FILE_SIZE_BYTES = 2_000_000;

/** Android's document providers give a CSV file any of these types. The server decides by the content. */
const ACCEPTED_MIME_TYPES = [
  SPREADSHEET_MIME_TYPES.xlsx,
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

/** `applyError` is the failure of the attempt to apply that led to this step. */
export type ImportState =
  | { step: 'start' }
  | { step: 'reading'; document: PickedDocument }
  | { step: 'refused'; document: PickedDocument; message: string }
  | { step: 'interrupted'; document: PickedDocument; message: string; applyError?: unknown }
  | { step: 'preview'; document: PickedDocument; report: MenuImport; applyError?: unknown }
  | { step: 'applied'; document: PickedDocument; report: MenuImport };

/** The steps from choosing a file to applying it. No function rejects: a failure becomes a step or a toast. */
export function useImportFlow() {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const { mutateAsync: importMenu } = useImportMenu();
  const refetchImportedData = useRefetchImportedData();
  const [state, setState] = useState<ImportState>({ step: 'start' });

  async function loadPreview(document: PickedDocument, applyError?: unknown): Promise<void> {
    setState({ step: 'reading', document });
    try {
      const report = await importMenu({ file: document.file, dryRun: true });
      setState({ step: 'preview', document, report, applyError });
    } catch (error) {
      const message = getErrorMessage(error);
      if (error instanceof TransportError) setState({ step: 'interrupted', document, message, applyError });
      else setState({ step: 'refused', document, message });
    }
    if (applyError) refetchImportedData();
  }

  async function chooseFile(): Promise<void> {
    const document = await documentPicker
      .pickDocument(ACCEPTED_MIME_TYPES)
      .catch(() => showToast({ tone: 'error', title: t('spreadsheet.pickFailed') }));
    if (!document) return;
    if (document.file.size <= MAX_FILE_SIZE_BYTES) await loadPreview(document);
    else setState({ step: 'refused', document, message: t('spreadsheet.tooLarge') });
  }

  async function retryPreview(): Promise<void> {
    if (state.step === 'interrupted') await loadPreview(state.document, state.applyError);
  }

  async function applyFile(): Promise<void> {
    if (state.step !== 'preview') return;
    const { document } = state;
    try {
      setState({ step: 'applied', document, report: await importMenu({ file: document.file, dryRun: false }) });
      refetchImportedData();
    } catch (error) {
      // The preview is stale: a request without an answer may have been applied, and a refusal means a changed menu.
      await loadPreview(document, error);
    }
  }

  return { state, chooseFile, retryPreview, applyFile };
}
