import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button';

import { ScanLayout } from './scan-layout';

/** A scan that has no pickup to confirm. Its main action returns to the camera. */
export function ScanResult({ onDismiss, children }: { onDismiss: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const footer = <Button icon="scan-outline" label={t('pickup.scanFirst.scanAnother')} onPress={onDismiss} />;
  return <ScanLayout footer={footer}>{children}</ScanLayout>;
}
