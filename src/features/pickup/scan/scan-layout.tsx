import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/screen';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';

import { useCounterBranches } from './use-counter-branches';

/** The frame of every step of a scan. It names the branch when the device serves exactly one. */
export function ScanLayout({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [branch, ...otherBranches] = useCounterBranches();
  const subtitle = branch && otherBranches.length === 0 ? localizeName(branch, language) : undefined;

  return (
    <Screen title={t('pickup.scanFirst.title')} subtitle={subtitle} hasBackButton footer={footer}>
      {children}
    </Screen>
  );
}
