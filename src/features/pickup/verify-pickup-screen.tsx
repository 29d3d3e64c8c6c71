import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOrder } from '@/src/api/orders';
import type { Order } from '@/src/api/schema';
import { Button } from '@/src/components/button';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { Screen } from '@/src/components/screen';
import { isolateLtr, isolateText } from '@/src/lib/bidi';

import { PickupForm } from './pickup-form';
import { PickupSuccess } from './pickup-success';
import { PickupUnavailable } from './pickup-unavailable';
import { canVerifyPickup, usePickupVerification } from './use-pickup-verification';

function VerifyPickup({ order }: { order: Order }) {
  const { t } = useTranslation();
  const verification = usePickupVerification(order);
  const header = {
    title: t('pickup.title'),
    subtitle: `${isolateLtr(order.code)} · ${isolateText(order.customerFirstName)}`,
    hasBackButton: true,
  };

  if (verification.isVerified) {
    return (
      <Screen {...header} footer={<Button label={t('pickup.success.done')} onPress={() => router.dismissTo('/')} />}>
        <PickupSuccess order={order} />
      </Screen>
    );
  }

  const canVerify = canVerifyPickup(order, verification.isBusy);
  return (
    <Screen {...header}>
      {canVerify ? <PickupForm order={order} verification={verification} /> : <PickupUnavailable order={order} />}
    </Screen>
  );
}

export function VerifyPickupScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderQuery = useOrder(id);
  if (orderQuery.data) return <VerifyPickup key={id} order={orderQuery.data} />;

  return (
    <Screen title={t('pickup.title')} hasBackButton>
      <QueryFallback query={orderQuery} skeleton={<ListSkeleton rowCount={2} />} />
    </Screen>
  );
}
