import { useEffect, useState } from 'react';

import { signOutIfCopied } from '@/features/auth/data/signOut';
import { reportFailure } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';
import { secrets } from '@/services/secrets/secrets';

import { type Stage, stageOf } from '../data/stage';

/** Has no stage until the database is known to be this phone's own, or has been signed out. */
export function useStage(): Loadable<Stage> {
  const { database } = useDataContext();
  const [checked, setChecked] = useState(false);
  useEffect(() => {
    signOutIfCopied({ database, secrets })
      .catch(reportFailure('Could not check this device'))
      .finally(() => setChecked(true));
  }, [database]);
  const stage = useStored(stageOf);
  return checked ? stage : { ...stage, data: undefined };
}
