import type { ComponentProps, ReactElement } from 'react';

import { ActionButton } from '@/components/ui';

import { useSyncStatus } from '../hooks/syncStatus';
import { useSync } from '../hooks/useSync';

export function SyncNowButton(look: Partial<ComponentProps<typeof ActionButton>>): ReactElement {
  const running = useSyncStatus((status) => status.running);
  // No spinner: progress is always shown close by, and the button must keep its width.
  return <ActionButton label="Sync now" disabled={running} onPress={useSync().syncInBackground} {...look} />;
}
