import { useTranslation } from 'react-i18next';

import type { Branch } from '@/src/api/schema';
import { EmptyState } from '@/src/components/empty-state';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { selectBranch } from '@/src/stores/selection-store';

/** `branch` is undefined when the user is not assigned to the order's branch. */
export function OtherBranchNotice({ branch }: { branch?: Branch }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = t('pickup.scanFirst.otherBranch.title');
  if (!branch)
    return <EmptyState illustration="branch" title={title} detail={t('pickup.scanFirst.otherBranch.detail')} />;

  const name = isolateText(localizeName(branch, language));
  return (
    <EmptyState
      illustration="branch"
      title={title}
      detail={t('pickup.scanFirst.otherBranch.namedDetail', { branch: name })}
      action={{
        label: t('pickup.scanFirst.otherBranch.select', { branch: name }),
        onPress: () => selectBranch(branch.id),
      }}
    />
  );
}
