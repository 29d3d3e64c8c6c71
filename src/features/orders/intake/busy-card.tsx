import { useTranslation } from 'react-i18next';

import { EXTRA_PREP_MINUTES, type IntakeWrite } from '@/src/api/branch-intake';
import type { Branch } from '@/src/api/schema';
import { BusyNote } from '@/src/components/busy-note';
import { FormCard } from '@/src/components/form-card';
import { formatDuration } from '@/src/i18n/format-duration';
import { formatExtraMinutes } from '@/src/i18n/format-intake';
import { getServerTime } from '@/src/lib/server-clock';

import { IntakeOption, IntakeOptionRow } from './intake-option';

export function BusyCard({ branch, write }: { branch: Branch; write: IntakeWrite }) {
  const { t } = useTranslation();

  return (
    <FormCard icon="flame-outline" title={t('intake.busy.title')} description={t('intake.busy.description')}>
      <BusyNote branch={branch} nowMs={getServerTime()} />
      {!!branch.busyUntil && (
        <IntakeOption variant="outline" label={t('intake.busy.end')} change={{ type: 'endBusy' }} write={write} />
      )}
      <IntakeOptionRow>
        {EXTRA_PREP_MINUTES.map((extraMinutes) => (
          <IntakeOption
            key={extraMinutes}
            label={formatExtraMinutes(extraMinutes)}
            accessibilityLabel={t('intake.busy.option', { duration: formatDuration(extraMinutes) })}
            change={{ type: 'busy', extraMinutes }}
            write={write}
          />
        ))}
      </IntakeOptionRow>
    </FormCard>
  );
}
