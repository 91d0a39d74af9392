import { type AccountingStatus, type UnpostedRecord, accountingStatusSchema } from '@route-sales/core';

import { useHostApi, useHostQuery } from '@/features/sync/hooks/useHostApi';
import { useAction } from '@/hooks/useAction';
import type { Loadable } from '@/hooks/useStored';
import { askToConfirm, showToast } from '@/store/feedback';

import type { LinkActions } from '../components/LinkOverview';

export function useAccounting(): { status: Loadable<AccountingStatus>; actions: LinkActions } {
  const status = useHostQuery('/accounting', accountingStatusSchema);
  const host = useHostApi();

  async function send(path: string, body: object, done: string): Promise<void> {
    await host.post(`/accounting/${path}`, body, accountingStatusSchema);
    status.reload();
    showToast(done);
  }

  const retry = useAction('Not retried', (id?: string) => send('retry', { id }, 'Queued for the next run'));
  const markEntered = useAction('Not marked', async ({ id, title }: UnpostedRecord, systemName: string) => {
    const confirmed = await askToConfirm({
      title: `Already in ${systemName}?`,
      message: `${title} will count as posted and will never be sent. Choose this only if it was entered by hand.`,
      confirmLabel: 'Never send it',
      destructive: true,
    });
    if (confirmed) await send('already-posted', { id }, 'Marked as posted');
  });
  const dismiss = useAction('Not dismissed', (recordId: string, code: string) =>
    send('dismiss', { recordId, code }, 'Dismissed'),
  );
  const choose = useAction('Not saved', (key: string, value: string) => send('settings', { key, value }, 'Saved'));
  return {
    status,
    actions: { retry: retry.run, markEntered: markEntered.run, dismiss: dismiss.run, choose: choose.run },
  };
}
