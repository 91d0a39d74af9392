import { useCallback, useEffect, useMemo, useState } from 'react';
import type { z } from 'zod';

import { getDevice } from '@/features/records/data/device';
import { useDataContext } from '@/hooks/useDataContext';
import type { Loadable } from '@/hooks/useStored';
import { isRefusal } from '@/services/api/host';
import { callHost, httpHost } from '@/services/api/httpHost';
import { secrets } from '@/services/secrets/secrets';

import { addressForSession } from '../data/chooseHost';
import { noteSignedOut } from './syncStatus';

export interface HostApi {
  post<Reply>(path: string, body: unknown, schema: z.ZodType<Reply>): Promise<Reply>;
  get<Reply>(path: string, schema: z.ZodType<Reply>): Promise<Reply>;
}

/** The signed-in user's calls to the host, for the screens that show the server's own data. */
export function useHostApi(): HostApi {
  const { database } = useDataContext();
  return useMemo(() => {
    async function call<Reply>(path: string, body: unknown, schema: z.ZodType<Reply>): Promise<Reply> {
      const url = await addressForSession(httpHost, await database.read(getDevice));
      const token = (await secrets.get('session')) ?? '';
      return callHost(url + path, schema, { token }, body).catch((error: unknown) => {
        if (isRefusal(error, 'signed_out')) noteSignedOut(error);
        throw error;
      });
    }
    return { post: call, get: (path, schema) => call(path, undefined, schema) };
  }, [database]);
}

/** `schema` must be made once, at module level. */
export function useHostQuery<Reply>(path: string, schema: z.ZodType<Reply>): Loadable<Reply> {
  const api = useHostApi();
  const [result, setResult] = useState<Omit<Loadable<Reply>, 'reload'>>({ data: undefined, error: null });
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let wanted = true;
    api.get(path, schema).then(
      (data) => wanted && setResult({ data, error: null }),
      (error: unknown) => wanted && setResult({ data: undefined, error }),
    );
    return () => void (wanted = false);
  }, [api, path, schema, attempt]);
  return { ...result, reload: useCallback(() => setAttempt((count) => count + 1), []) };
}
