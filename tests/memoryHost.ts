import { HostError } from '@/services/api/host';

/** A stand-in for the server that takes everything, until `failWith` names a refusal or "unreachable". */
export function memoryHost(user) {
  const answer = async (reply) => {
    if (host.failWith) throw new HostError(host.failWith, host.failWith);
    return reply;
  };
  const license = { validUntil: '2999-12-31', premium: false };
  const host = {
    failWith: null,
    login: () => answer({ token: 'token', user }),
    upload: (_, records) => answer({ results: records.map(() => ({ status: 'stored' })), syncToken: 'token' }),
    download: (_, { since }) => answer({ changes: {}, until: since, more: false, syncToken: 'token', license, user }),
  };
  return host;
}
