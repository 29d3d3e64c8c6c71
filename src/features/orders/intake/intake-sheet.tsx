import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useIntakeWrite, type IntakeChange } from '@/src/api/branch-intake';
import type { Branch } from '@/src/api/schema';
import { Note } from '@/src/components/note';
import { Sheet } from '@/src/components/sheet';
import { showErrorToast } from '@/src/components/show-error-toast';
import { formatBusyEnd, formatPauseEnd } from '@/src/i18n/format-intake';
import { i18n } from '@/src/i18n/i18n';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { getServerTime } from '@/src/lib/server-clock';
import { useIsOnline } from '@/src/lib/use-is-online';

import { BusyCard } from './busy-card';
import { PauseCard } from './pause-card';

interface IntakeSheetProps {
  branch: Branch;
  isVisible: boolean;
  onClose: () => void;
}

function describeResult(branch: Branch, { type }: IntakeChange): string {
  if (type === 'pause') return formatPauseEnd(branch, getServerTime());
  if (type === 'endPause') return i18n.t('intake.pause.ended');
  return branch.busyUntil ? formatBusyEnd(branch.busyUntil, getServerTime()) : i18n.t('intake.busy.ended');
}

export function IntakeSheet({ branch, isVisible, onClose }: IntakeSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const write = useIntakeWrite(branch, {
    onSuccess: (changedBranch, change) => {
      // The header shows the result, and a toast would cover it.
      AccessibilityInfo.announceForAccessibility(describeResult(changedBranch, change));
      onClose();
    },
    onError: showErrorToast,
  });

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('intake.title')} subtitle={localizeName(branch, language)}>
      {!isOnline && <Note tone="neutral" icon="cloud-offline-outline" text={t('intake.offline')} />}
      <PauseCard branch={branch} write={write} />
      <BusyCard branch={branch} write={write} />
    </Sheet>
  );
}
