import type { ReactElement } from 'react';

import { ProgressTrack, Typography } from '@/components/ui';

import { useSyncStatus } from '../hooks/syncStatus';
import { progressText } from './syncText';

export function SyncProgressBar(): ReactElement {
  const progress = useSyncStatus((status) => status.progress);
  return (
    <>
      <ProgressTrack label="Sync progress" done={progress?.done ?? 0} total={progress?.total ?? 0} />
      <Typography variant="caption">{progressText(progress)}</Typography>
    </>
  );
}
