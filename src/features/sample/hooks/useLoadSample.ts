import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';

import { loadSample } from '../data/loadSample';

export function useLoadSample(): Action<[]> {
  const context = useDataContext();
  return useAction('Could not open the sample data', () => loadSample(context));
}
