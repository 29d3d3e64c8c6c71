import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useBranches } from '@/src/api/branches';
import type { Order } from '@/src/api/schema';
import { useWorkspaces } from '@/src/api/workspaces';
import { Note } from '@/src/components/note';
import { RoundButton } from '@/src/components/round-button';
import { Row } from '@/src/components/row';
import { RowGroup } from '@/src/components/row-group';
import { Sheet } from '@/src/components/sheet';
import { showToast } from '@/src/components/show-toast';
import { isolateLtr } from '@/src/lib/bidi';
import { useServices } from '@/src/services/services-context';
import type { Printer } from '@/src/services/types';
import { colors } from '@/src/theme/colors';

import { buildTicketDocument } from './ticket-document';

const OUTPUTS = [
  { method: 'print', icon: 'print-outline' },
  { method: 'sharePdf', icon: 'share-outline' },
] as const;

/** Works offline, because the ticket is built from the cached order. */
export function PrintTicketButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { printer } = useServices();
  const workspace = useWorkspaces().data?.find(({ id }) => id === order.workspaceId);
  const branch = useBranches().data?.find(({ id }) => id === order.branchId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const output = useMutation({
    mutationFn: (method: keyof Printer) => printer[method](buildTicketDocument(order, workspace, branch)),
    // iOS presents its dialog from the sheet, so closing the sheet earlier would dismiss the dialog.
    onSuccess: () => setIsSheetVisible(false),
    onError: () => showToast({ tone: 'error', title: t('ticket.failure.title'), detail: t('ticket.failure.detail') }),
  });

  return (
    <>
      <RoundButton icon="print-outline" label={t('ticket.title')} onPress={() => setIsSheetVisible(true)} />
      <Sheet
        isVisible={isSheetVisible}
        title={t('ticket.title')}
        subtitle={`${isolateLtr(order.code)} · ${t('ticket.format')}`}
        onClose={() => setIsSheetVisible(false)}
      >
        <RowGroup>
          {OUTPUTS.map(({ method, icon }) => (
            <Row
              key={method}
              icon={icon}
              title={t(`ticket.${method}.title`)}
              detail={t(`ticket.${method}.detail`)}
              trailing={output.isPending && output.variables === method && <ActivityIndicator color={colors.brand} />}
              disabled={output.isPending}
              onPress={() => output.mutate(method)}
            />
          ))}
        </RowGroup>
        <Note icon="lock-closed-outline" text={t('ticket.noPin')} />
      </Sheet>
    </>
  );
}
