import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/src/api/schema';
import { Banner } from '@/src/components/banner';
import { Note } from '@/src/components/note';
import { TextLink } from '@/src/components/text-link';
import { useIsOnline } from '@/src/lib/use-is-online';

import { CollectPaymentNote } from './collect-payment-note';
import { PinPanel } from './pin-panel';
import { ScanPanel } from './scan-panel';
import type { PickupVerification } from './use-pickup-verification';

export function PickupForm({ order, verification }: { order: Order; verification: PickupVerification }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isHintVisible, setIsHintVisible] = useState(false);
  const attemptsRemaining = verification.mismatch?.attemptsRemaining;

  return (
    <>
      {!isOnline && <Note tone="neutral" icon="cloud-offline-outline" text={t('pickup.offline')} />}
      <CollectPaymentNote order={order} />
      <ScanPanel isBusy={verification.isBusy} onScan={verification.verifyQr} />
      {verification.mismatch && (
        <Banner
          tone="error"
          title={t('pickup.mismatch')}
          detail={
            attemptsRemaining === undefined ? undefined : t('pickup.attemptsRemaining', { count: attemptsRemaining })
          }
        />
      )}
      <PinPanel verification={verification} />
      {isHintVisible ? (
        <Note icon="help-circle-outline" text={t('pickup.noCode.answer')} />
      ) : (
        <TextLink label={t('pickup.noCode.question')} onPress={() => setIsHintVisible(true)} />
      )}
    </>
  );
}
