import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useArchiveBranch } from '@/src/api/branches';
import type { Branch } from '@/src/api/schema';
import { Banner, type BannerContent } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { DeleteConfirmation } from '@/src/components/delete-confirmation';
import { useActionSubmit } from '@/src/components/use-action-submit';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { hasErrorCode } from '@/src/lib/request-errors';
import { selectBranch } from '@/src/stores/selection-store';

interface ArchiveBranchProps {
  branch: Branch;
  isConfirming: boolean;
  onConfirmingChange(isConfirming: boolean): void;
  onArchived(message: string): void;
}

export function ArchiveBranch({ branch, onArchived, ...confirmationProps }: ArchiveBranchProps) {
  const { t } = useTranslation();
  const name = isolateText(localizeName(branch, useLanguage()));
  const archiveBranch = useArchiveBranch(branch.id);

  function openOrders(): void {
    selectBranch(branch.id);
    router.dismissTo('/');
  }

  function describeRefusal(error: unknown): BannerContent | null {
    if (hasErrorCode(error, 'last_branch')) {
      return { tone: 'error', ...t('branches.archive.lastBranch', { returnObjects: true }) };
    }
    if (!hasErrorCode(error, 'has_open_orders')) return null;
    const { title, detail, action } = t('branches.archive.openOrders', { returnObjects: true });
    return { tone: 'error', title, detail, action: { label: action, onPress: openOrders } };
  }

  const buttonProps = useActionSubmit(async () => {
    try {
      await archiveBranch.mutateAsync();
      onArchived(t('branches.archive.done', { name }));
    } catch (error) {
      if (!describeRefusal(error)) throw error;
    }
  }, t('branches.missing.title'));

  const refusal = describeRefusal(archiveBranch.error);
  if (refusal) {
    return (
      <>
        <Banner {...refusal} />
        <Button
          variant="outline"
          label={t('branches.archive.keep')}
          onPress={() => confirmationProps.onConfirmingChange(false)}
        />
      </>
    );
  }
  return (
    <DeleteConfirmation
      {...confirmationProps}
      label={t('branches.archive.label')}
      message={t('branches.archive.message', { name })}
      keepLabel={t('branches.archive.keep')}
      confirmButton={{ label: t('branches.archive.confirm'), ...buttonProps }}
    />
  );
}
