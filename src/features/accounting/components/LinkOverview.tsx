import { type AccountingLink, type UnpostedRecord, formatDate, formatInstant } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { ActionButton, FigureRow, Notice, Panel, PickField, Typography } from '@/components/ui';

import { UnpostedCard } from './UnpostedCard';

export interface LinkActions {
  /** Without an id, every held record. */
  retry(id?: string): void;
  markEntered(record: UnpostedRecord, systemName: string): void;
  dismiss(recordId: string, code: string): void;
  choose(key: string, value: string): void;
}

function titled(title: string, shown: number, total: number): string {
  return shown < total ? `${title} (${shown} of ${total})` : title;
}

export function LinkOverview({ link, actions }: { link: AccountingLink; actions: LinkActions }): ReactElement {
  const { systemName, counts, startsFrom, held, waiting, flags, settings } = link;
  const card = (record: UnpostedRecord, onRetry?: () => void): ReactElement => (
    <UnpostedCard
      key={record.id}
      record={record}
      systemName={systemName}
      onRetry={onRetry}
      onMarkEntered={() => actions.markEntered(record, systemName)}
    />
  );
  return (
    <>
      {link.lastError && <Notice tone="danger" title="The last run stopped" message={link.lastError} />}
      {link.warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <Panel>
        <Typography variant="overline">{systemName}</Typography>
        <Typography variant="heading">{link.companyName || 'Waiting for the first run'}</Typography>
        <FigureRow label="Last run" value={link.lastRunAt ? formatInstant(link.lastRunAt) : 'Never'} />
        <FigureRow label="Posts from" value={(startsFrom.includes('T') ? formatInstant : formatDate)(startsFrom)} />
        <FigureRow label="Posted" value={String(counts.posted)} />
        <FigureRow label="Waiting" value={String(counts.waiting)} />
        <FigureRow label="Held" value={String(counts.held)} color={counts.held > 0 ? 'danger' : undefined} />
      </Panel>
      {link.lastRunAt && counts.held + counts.waiting === 0 && (
        <Notice tone="success" message="Nothing is waiting to be posted." />
      )}
      {held.length > 0 && (
        <Section title={titled('Held', held.length, counts.held)}>
          {held.length > 1 && <ActionButton label="Retry all" variant="secondary" onPress={() => actions.retry()} />}
          {held.map((record) => card(record, () => actions.retry(record.id)))}
        </Section>
      )}
      {flags.length > 0 && (
        <Section title={titled('To check', flags.length, counts.flagged)}>
          {flags.map(({ recordId, code, message }) => (
            <Notice key={recordId + code} tone="warning" message={message}>
              <ActionButton
                label="Dismiss"
                variant="secondary"
                size="compact"
                onPress={() => actions.dismiss(recordId, code)}
              />
            </Notice>
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section title={titled('Uploaded, not yet posted', waiting.length, counts.waiting)}>
          {waiting.map((record) => card(record))}
        </Section>
      )}
      {settings.length > 0 && (
        <Section title="Accounts and methods">
          <Panel>
            {settings.map(({ key, label, value, options }) => (
              <PickField
                key={key}
                label={label}
                value={value ?? ''}
                options={value ? options : [{ value: '', label: 'None' }, ...options]}
                onChange={(picked) => picked && actions.choose(key, picked)}
              />
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
}
