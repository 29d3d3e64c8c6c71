import { create } from 'zustand';

export type SessionEndReason = 'signed_out' | 'expired';

interface SessionState {
  token: string | null;
  /** Why the previous session ended; null before the first sign-in and while signed in. */
  endReason: SessionEndReason | null;
  /** The route that was requested without a session, to open after sign-in. */
  returnPath: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, endReason: null, returnPath: null }));
