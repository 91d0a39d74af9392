import { formatShortDate, formatTime, localDateOf } from '@route-sales/core';

import type { SyncProgress } from '../data/runSync';

export function progressText(progress: SyncProgress | null): string {
  if (!progress) return 'Contacting the host…';
  const verb = progress.phase === 'upload' ? 'Sending' : 'Receiving';
  const [done, total] = [progress.done, progress.total].map((count) => count.toLocaleString('en-US'));
  return progress.total > 0 ? `${verb} ${done} of ${total}` : `${verb}…`;
}

export function lastSyncText(instant: string | null | undefined, today: string): string {
  if (!instant) return instant === null ? 'Not synced yet' : ' ';
  const day = localDateOf(new Date(instant));
  return `Synced ${day === today ? 'today' : formatShortDate(day)}, ${formatTime(instant)}`;
}
