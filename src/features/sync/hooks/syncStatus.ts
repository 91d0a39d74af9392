import { create } from 'zustand';

import { HostError } from '@/services/api/host';
import { describeError } from '@/services/errors/describeError';

import type { SyncProgress } from '../data/runSync';

export interface SyncFailure {
  /** Null when the fault is not an answer of the host's, or the lack of one. */
  code: HostError['code'] | null;
  message: string;
}

export interface SyncStatus {
  /** What the system claims. Nothing waits on it, since a cable link counts as offline. */
  online: boolean;
  running: boolean;
  progress: SyncProgress | null;
  /** Why the last sync failed. It stays through the next attempt. */
  failure: SyncFailure | null;
  failuresInRow: number;
  /** The host has ended the session, and the user has not been shown the sign-in screen for it yet. */
  signInDue: boolean;
}

export const NO_FAILURE = { failure: null, failuresInRow: 0, signInDue: false } satisfies Partial<SyncStatus>;

export const useSyncStatus = create<SyncStatus>(() => ({
  online: true,
  running: false,
  progress: null,
  ...NO_FAILURE,
}));

const failureOf = (error: unknown): SyncFailure => ({
  code: error instanceof HostError ? error.code : null,
  message: describeError(error),
});

/** For a screen that cannot do without the host: it asks for sign-in even if that was put off before. */
export function noteSignedOut(error: HostError): void {
  useSyncStatus.setState({ failure: failureOf(error), signInDue: true });
}

export function noteFailure(error: unknown): void {
  const failure = failureOf(error);
  useSyncStatus.setState((before) => {
    const wasSignedOut = before.failure?.code === 'signed_out';
    return {
      // Losing the signal does not bring a session back.
      failure: wasSignedOut && failure.code === 'unreachable' ? before.failure : failure,
      failuresInRow: before.failuresInRow + 1,
      signInDue: before.signInDue || (failure.code === 'signed_out' && !wasSignedOut),
    };
  });
}
