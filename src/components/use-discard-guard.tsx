import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './confirm-sheet';

/**
 * Asks before any navigation removes the screen while `isDirty`, Android's back action and the iOS swipe included.
 * The screen renders `discardSheet`, and calls `allowLeave` before it navigates after a save.
 */
export function useDiscardGuard(isDirty: boolean) {
  const { t } = useTranslation();
  // The screen's own `dispatch` adds its route as the `source`, and a parent navigator then ignores the action.
  const navigation = useNavigationContainerRef();
  const [pendingAction, setPendingAction] = useState<{ run(): void } | null>(null);
  // A ref, because the navigation that follows `allowLeave` can start before the next render.
  const isLeaveAllowed = useRef(false);

  function allowLeave(): void {
    isLeaveAllowed.current = true;
  }

  /** Guards an action that loses the draft without navigating, such as signing out. */
  function confirmDiscard(run: () => void): void {
    if (isDirty && !isLeaveAllowed.current) setPendingAction({ run });
    else run();
  }

  function discardChanges(): void {
    setPendingAction(null);
    pendingAction?.run();
  }

  usePreventRemove(isDirty, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));

  const discardSheet = (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      title={t('forms.discard.title')}
      message={t('forms.discard.message')}
      confirmLabel={t('forms.discard.confirm')}
      cancelLabel={t('forms.discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setPendingAction(null)}
    />
  );

  return { discardSheet, allowLeave, confirmDiscard };
}
