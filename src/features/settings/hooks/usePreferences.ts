import { reportFailure } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';

import { type EffectivePreferences, type Preferences, getPreferences, setPreferences } from '../data/preferences';

export function usePreferences(): Loadable<EffectivePreferences> {
  return useStored(getPreferences);
}

export function useSetPreferences(): (changes: Partial<Preferences>) => void {
  const context = useDataContext();
  return (changes) => void setPreferences(context, changes).catch(reportFailure('Could not save the preference'));
}
