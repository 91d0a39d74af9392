import { type Loadable, useStored } from '@/hooks/useStored';

import { type EffectivePreferences, getPreferences } from '../data/preferences';

export function usePreferences(): Loadable<EffectivePreferences> {
  return useStored(getPreferences);
}
