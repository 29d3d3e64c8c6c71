import { useTranslation } from 'react-i18next';

import { PAUSE_MINUTES, type IntakeWrite } from '@/src/api/branch-intake';
import type { Branch } from '@/src/api/schema';
import { FormCard } from '@/src/components/form-card';
import { Note } from '@/src/components/note';
import { formatPauseEnd } from '@/src/i18n/format-intake';
import { getServerTime } from '@/src/lib/server-clock';

import { IntakeOption, IntakeOptionRow } from './intake-option';

export function PauseCard({ branch, write }: { branch: Branch; write: IntakeWrite }) {
  const { t } = useTranslation();
  const isPausedIndefinitely = branch.pickupPaused && !branch.pausedUntil;

  return (
    <FormCard icon="pause-circle-outline" title={t('intake.pause.title')} description={t('intake.pause.description')}>
      {branch.pickupPaused && (
        <>
          <Note tone="warning" icon="time-outline" text={formatPauseEnd(branch, getServerTime())} />
          <IntakeOption
            variant="primary"
            icon="play"
            label={t('intake.pause.end')}
            change={{ type: 'endPause' }}
            write={write}
          />
        </>
      )}
      <IntakeOptionRow>
        {PAUSE_MINUTES.map((minutes) => {
          const duration = t('common.minutes', { minutes });
          return (
            <IntakeOption
              key={minutes}
              label={duration}
              accessibilityLabel={t('intake.pause.option', { duration })}
              change={{ type: 'pause', minutes }}
              write={write}
            />
          );
        })}
        {!isPausedIndefinitely && (
          <IntakeOption label={t('intake.pause.indefinite')} change={{ type: 'pause', minutes: null }} write={write} />
        )}
      </IntakeOptionRow>
    </FormCard>
  );
}
