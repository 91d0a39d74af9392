import { type Host, HostError } from '@/services/api/host';

/**
 * A host that is found at its first call, so that a failure to find it is logged like any other failure of the sync.
 * After `stop`, a call fails at once, just as if its reply had been lost.
 */
export function deferredHost(find: () => Promise<Host>, stop: AbortSignal): Host {
  let found: Promise<Host> | undefined;
  function call<Reply>(send: (host: Host) => Promise<Reply>): Promise<Reply> {
    return new Promise((resolve, reject) => {
      const giveUp = (): void => reject(new HostError('unreachable', 'The sync was interrupted.'));
      if (stop.aborted) return giveUp();
      stop.addEventListener('abort', giveUp);
      (found ??= find())
        .then((host) => (stop.aborted ? undefined : send(host).then(resolve)))
        .catch(reject)
        .finally(() => stop.removeEventListener('abort', giveUp));
    });
  }
  return {
    describe: () => call((host) => host.describe()),
    login: (...args) => call((host) => host.login(...args)),
    register: (...args) => call((host) => host.register(...args)),
    upload: (...args) => call((host) => host.upload(...args)),
    download: (...args) => call((host) => host.download(...args)),
  };
}
