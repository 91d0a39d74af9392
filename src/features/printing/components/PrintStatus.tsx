import type { ReactElement, ReactNode } from 'react';

import { Notice, Panel, ProgressTrack, Typography } from '@/components/ui';

import type { PrintJob } from '../hooks/usePrintJob';

/** A job's progress, or why it failed. `children` are the buttons offered after a failure. */
export function PrintStatus({ job, children }: { job: PrintJob; children?: ReactNode }): ReactElement | null {
  if (job.problem) {
    return (
      <Notice tone="danger" title="Printer not reachable" message={job.problem}>
        {children}
      </Notice>
    );
  }
  if (!job.busy) return null;
  return (
    <Panel>
      <Typography variant="strong">{job.percentSent > 0 ? 'Printing…' : 'Connecting to the printer…'}</Typography>
      <ProgressTrack label="Sent to the printer" done={job.percentSent} total={100} />
    </Panel>
  );
}
