import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';
import type { Db } from '@/services/database/database';
import { logoUriOf } from '@/services/logo/logoFile';
import { pickLogo } from '@/services/logo/pickLogo';
import { askToConfirm } from '@/store/feedback';

import { getLogo, removeLogo, saveLogo } from '../data/logo';

async function logoUri(db: Db): Promise<string | null> {
  const image = await getLogo(db);
  return image && logoUriOf(image);
}

export function useLogo(): { uri: Loadable<string | null>; choose: Action<[]>; remove: Action<[]> } {
  const context = useDataContext();
  return {
    uri: useStored(logoUri),
    choose: useAction('Could not set the logo', async () => {
      const image = await pickLogo();
      if (image) await saveLogo(context, image);
    }),
    remove: useAction('Could not remove the logo', async () => {
      const question = { title: 'Remove the logo?', confirmLabel: 'Remove', destructive: true };
      if (await askToConfirm(question)) await removeLogo(context);
    }),
  };
}
