import { useRef, useState } from 'react';

import { hasErrorStatus } from '@/src/lib/request-errors';
import { useIsOnline } from '@/src/lib/use-is-online';

import { showErrorToast } from './show-error-toast';
import { showToast } from './show-toast';

/**
 * Returns the props of a button that runs the write `send` once at a time, and never while offline. A failure shows
 * a toast, which has the title `notFoundMessage` when the record no longer exists.
 */
export function useActionSubmit(send: () => Promise<unknown>, notFoundMessage?: string) {
  const isOnline = useIsOnline();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before React has rendered `isBusy`.
  const isInFlight = useRef(false);

  function showFailure(error: unknown): void {
    if (notFoundMessage && hasErrorStatus(error, 404)) showToast({ tone: 'warning', title: notFoundMessage });
    else showErrorToast(error, submit);
  }

  function submit(): void {
    if (!isOnline || isInFlight.current) return;
    isInFlight.current = true;
    setIsBusy(true);
    void send()
      .catch(showFailure)
      .finally(() => {
        isInFlight.current = false;
        setIsBusy(false);
      });
  }

  return { onPress: submit, isBusy, disabled: !isOnline };
}
