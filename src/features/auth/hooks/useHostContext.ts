import { useMemo } from 'react';

import { useDataContext } from '@/hooks/useDataContext';
import { httpHost } from '@/services/api/httpHost';
import { secrets } from '@/services/secrets/secrets';

import type { HostContext } from '../data/changeHost';

export function useHostContext(): HostContext {
  const context = useDataContext();
  return useMemo(() => ({ ...context, secrets, connect: httpHost }), [context]);
}
