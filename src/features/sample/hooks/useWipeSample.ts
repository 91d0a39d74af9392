import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';
import { showToast } from '@/store/feedback';

import { type WipePreview, previewWipe } from '../data/findSample';
import { wipeSample } from '../data/wipeSample';

export function useWipeSample(): { preview: Loadable<WipePreview>; wipe: Action<[]> } {
  const context = useDataContext();
  const wipe = useAction('Could not wipe the sample data', async () => {
    await wipeSample(context);
    showToast('Sample data wiped');
  });
  return { preview: useStored(previewWipe), wipe };
}
