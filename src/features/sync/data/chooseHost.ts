import { RuleError } from '@route-sales/core';

import { isLoopback, isUnencrypted } from '@/features/auth/data/hostUrl';
import { type Host, HostError } from '@/services/api/host';
import type { DeviceRow } from '@/services/database/tables';

export type HostAddresses = Pick<DeviceRow, 'hostUrl' | 'cableUrl' | 'hostCompanyId'>;
export type Connect = (url: string) => Host;

/** The usual address is preferred, since it is more likely to be encrypted. */
const HEAD_START_MS = 1_500;
/** A cable answers at once or not at all. */
const CABLE_LIMIT_MS = 3_000;

export class OtherCompanyError extends RuleError {
  constructor(readonly url: string) {
    super(`The host at ${url} belongs to another company, so nothing was sent to it.`);
  }
}

/** Settles as `work` does, or as `late` does once `ms` have passed. */
function within<T>(ms: number, work: Promise<T>, late: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(late()), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Gives the address back if this company's host answers there. It sends no credentials. */
export async function confirmHost(connect: Connect, url: string, companyId: string | null): Promise<string> {
  if ((await connect(url).describe()).companyId !== companyId) throw new OtherCompanyError(url);
  return url;
}

export function confirmCable(connect: Connect, url: string, companyId: string | null): Promise<string> {
  return within(CABLE_LIMIT_MS, confirmHost(connect, url, companyId), () =>
    Promise.reject(new HostError('unreachable', 'Nothing answered at the cable address.')),
  );
}

const isSilence = (error: unknown): boolean =>
  error instanceof HostError && (error.code === 'unreachable' || error.code === 'not_found');

/**
 * The address to use now: the usual one, or the cable's when the usual one fails or is slow to answer.
 * The system's network state is not asked, because it reports a cable link as offline.
 */
export async function chooseHost(connect: Connect, addresses: HostAddresses): Promise<string> {
  const { hostUrl, cableUrl, hostCompanyId } = addresses;
  if (!hostUrl) throw new RuleError('This device is not connected to a host.');
  const usual = confirmHost(connect, hostUrl, hostCompanyId);
  if (!cableUrl) return usual;
  const early = await within<string | null>(HEAD_START_MS, usual, async () => null).catch(() => null);
  if (early) return early;
  return Promise.any([usual, confirmCable(connect, cableUrl, hostCompanyId)]).catch(({ errors }: AggregateError) => {
    // An address that answered has more to say than one that did not.
    throw errors.find((error) => !isSilence(error)) ?? errors[0];
  });
}

/**
 * `chooseHost` for a session that is open. A lone HTTPS or loopback address was confirmed when it was saved, and
 * another network cannot put a different machine behind it, so it is not asked again.
 */
export async function addressForSession(connect: Connect, addresses: HostAddresses): Promise<string> {
  const { hostUrl, cableUrl } = addresses;
  const settled = hostUrl && !cableUrl && (!isUnencrypted(hostUrl) || isLoopback(hostUrl));
  return settled ? hostUrl : chooseHost(connect, addresses);
}
