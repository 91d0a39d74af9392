import { getDevice } from '@/features/records/data/device';
import { OtherCompanyError, chooseHost } from '@/features/sync/data/chooseHost';

import { type HostContext, blameHostUrl } from './changeHost';
import { type SignInDetails, signIn } from './signIn';

/**
 * Signs in at the host's address, or over the cable. Moving to another company erases this one's data from the
 * device, so it happens only if `mayChangeCompany` says so. False when it did not.
 */
export async function signInAt(
  { connect, ...context }: HostContext,
  details: SignInDetails,
  mayChangeCompany: () => Promise<boolean>,
  mayRiskEdits?: (count: number) => Promise<boolean>,
): Promise<boolean> {
  const { mode, hostUrl, cableUrl, hostCompanyId } = await context.database.read(getDevice);
  let url = details.hostUrl;
  if (mode === 'synced') {
    try {
      // A newly typed address has to answer itself.
      url = await chooseHost(connect, { hostUrl: url, cableUrl: url === hostUrl ? cableUrl : null, hostCompanyId });
    } catch (error) {
      if (!(error instanceof OtherCompanyError && error.url === url)) blameHostUrl(error);
      if (!(await mayChangeCompany())) return false;
    }
  }
  return signIn({ ...context, host: connect(url) }, details, mayRiskEdits);
}
