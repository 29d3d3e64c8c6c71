import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTransferOwnership } from '@/src/api/account-closure';
import { useMembers } from '@/src/api/team';
import { useWorkspace } from '@/src/api/workspaces';
import { Button } from '@/src/components/button';
import { ChoiceRow } from '@/src/components/choice-row';
import { FormCard } from '@/src/components/form-card';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { Note } from '@/src/components/note';
import { QueryFallback } from '@/src/components/query-fallback';
import { RowGroup } from '@/src/components/row-group';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';

import { useConfirmedWrite } from '../use-confirmed-write';

export function TransferOwnershipCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const workspace = useWorkspace();
  const membersQuery = useMembers();
  const transferOwnership = useTransferOwnership(workspace.id);
  const [selectedId, setSelectedId] = useState('');
  const managers = membersQuery.data?.filter(({ role }) => role === 'manager');
  const selectedManager = managers?.find(({ id }) => id === selectedId);
  const member = isolateText(selectedManager?.displayName ?? '');

  const { confirmationSheet, requestConfirmation, isOnline } = useConfirmedWrite({
    title: t('settings.ownership.transferQuestion', { member }),
    message: t('settings.ownership.transferMessage', { member, name: isolateText(localizeName(workspace, language)) }),
    confirmLabel: t('settings.ownership.transfer'),
    successMessage: t('settings.ownership.transferred'),
    write: () => transferOwnership.mutateAsync(selectedId),
  });

  return (
    <FormCard
      icon="key-outline"
      title={t('settings.ownership.transferTitle')}
      description={t('settings.ownership.transferDetail')}
    >
      {!managers && <QueryFallback query={membersQuery} skeleton={<ListSkeleton rowCount={1} />} />}
      {managers?.length === 0 && <Note text={t('settings.ownership.noManager')} />}
      {!!managers?.length && (
        <>
          <RowGroup>
            {managers.map(({ id, displayName, email }) => (
              <ChoiceRow
                key={id}
                title={displayName}
                detail={email ?? undefined}
                isSelected={id === selectedId}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </RowGroup>
          <Button
            variant="outline"
            size="small"
            label={t('settings.ownership.transferTitle')}
            disabled={!selectedManager || !isOnline}
            onPress={requestConfirmation}
          />
        </>
      )}
      {confirmationSheet}
    </FormCard>
  );
}
