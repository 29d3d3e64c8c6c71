import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadImage } from '@/src/api/media';
import { getErrorMessage } from '@/src/i18n/get-error-message';
import { TransportError } from '@/src/lib/request-errors';
import { useServices } from '@/src/services/services-context';

import type { BannerContent } from './banner';

/** Picks and uploads one image. `failure` describes the last attempt, with the action that recovers from it. */
export function useImageUpload(onUploaded: (url: string) => void) {
  const { t } = useTranslation();
  const { imagePicker, systemUi } = useServices();
  const upload = useUploadImage();
  const [pickState, setPickState] = useState<'idle' | 'picking' | 'denied' | 'unreadable'>('idle');

  function uploadFile(file: Blob): void {
    upload.mutate(file, { onSuccess: (url) => onUploaded(url) });
  }

  function pickImage(): void {
    upload.reset();
    setPickState('picking');
    imagePicker.pickImage().then(
      (result) => {
        if (result.status === 'picked') uploadFile(result.file);
        setPickState(result.status === 'denied' ? 'denied' : 'idle');
      },
      () => setPickState('unreadable'),
    );
  }

  function clearFailure(): void {
    upload.reset();
    setPickState('idle');
  }

  function describeFailure(): BannerContent | undefined {
    if (pickState === 'denied') {
      const action = { label: t('common.openSettings'), onPress: () => void systemUi.openSettings() };
      return { tone: 'warning', title: t('forms.image.denied.title'), detail: t('forms.image.denied.detail'), action };
    }
    if (pickState === 'unreadable') {
      return { tone: 'error', title: t('forms.image.unreadable.title'), detail: t('forms.image.unreadable.detail') };
    }
    if (!upload.isError) return undefined;
    const retryAction = { label: t('common.retry'), onPress: () => uploadFile(upload.variables) };
    return {
      tone: 'error',
      title: t('forms.image.uploadFailed'),
      detail: getErrorMessage(upload.error),
      // The server would refuse the same file again.
      action: upload.error instanceof TransportError ? retryAction : undefined,
    };
  }

  return {
    pickImage,
    clearFailure,
    isBusy: pickState === 'picking' || upload.isPending,
    failure: describeFailure(),
  };
}
