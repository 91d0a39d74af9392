import {
  type LedgerEntry,
  allocatePayment,
  amountEntry,
  centsToDecimal,
  countOf,
  entryTitle,
  formatCents,
  formatDate,
  isOverdue,
  sumCents,
} from '@route-sales/core';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { Section } from '@/components/layout';
import { ActionButton, EntryRow, FormEntry, Panel, Sheet, StatusTag, Typography } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useToday } from '@/hooks/useToday';

import type { TenderForm } from '../hooks/useTenderForm';

const ROWS_PER_STEP = 20;

interface ShareSheetProps {
  debt: LedgerEntry;
  cents: number;
  onSave: (cents: number) => void;
  onClose: () => void;
}

function ShareSheet({ debt, cents, onSave, onClose }: ShareSheetProps): ReactElement {
  const open = formatCents(debt.cents);
  const share = amountEntry('Amount', 'zeroOrMore').refine((typed) => typed <= debt.cents, `Only ${open} is open`);
  const { control, submit } = useEntryForm(
    z.object({ share }),
    { share: centsToDecimal(cents || debt.cents) },
    async (values) => {
      onSave(values.share);
      onClose();
    },
  );
  return (
    <Sheet title={entryTitle(debt)} onClose={onClose} footer={<ActionButton label="Set amount" onPress={submit} />}>
      <FormEntry
        control={control}
        name="share"
        label="Pay towards this"
        keypad="decimal"
        hint={`${open} is open. Type 0 to pass over it.`}
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

/** Shows how the amount spreads over what is open, and lets the driver change any share. */
export function OpenInvoices({ form }: { form: TenderForm }): ReactElement | null {
  const { toPay, shares, setShares, preview } = form;
  const today = useToday();
  const [shown, setShown] = useState(ROWS_PER_STEP);
  const [editing, setEditing] = useState<LedgerEntry | null>(null);
  if (toPay.debts.length === 0) return null;

  // Shares that no longer fit are refused on saving. Until then they show as chosen.
  const fitting = Object.fromEntries(
    toPay.debts.flatMap(({ id, cents }) =>
      shares[id] === undefined ? [] : [[id, Math.min(shares[id], cents)] as const],
    ),
  );
  const amountCents = Math.max(preview?.amountCents ?? 0, sumCents(Object.values(fitting), Number));
  const paying = new Map(allocatePayment(toPay.debts, amountCents, fitting).map(({ id, cents }) => [id, cents]));
  const hidden = toPay.debts.length - shown;

  return (
    <Section title="Open invoices">
      <Typography variant="caption">The oldest is paid first. Tap one to change its share.</Typography>
      <Panel variant="rows">
        {toPay.debts.slice(0, shown).map((debt) => (
          <EntryRow
            key={debt.id}
            variant="grouped"
            title={entryTitle(debt)}
            subtitle={`${formatCents(debt.cents)} open${debt.dueDate ? `\nDue ${formatDate(debt.dueDate)}` : ''}`}
            value={`Pay ${formatCents(paying.get(debt.id) ?? 0)}`}
            status={isOverdue(debt, today) && <StatusTag label="Overdue" tone="danger" />}
            onPress={() => setEditing(debt)}
          />
        ))}
      </Panel>
      {hidden > 0 && (
        <ActionButton
          label={`Show more (${countOf(hidden, 'invoice')} left)`}
          variant="plain"
          onPress={() => setShown(shown + ROWS_PER_STEP)}
        />
      )}
      {Object.keys(shares).length > 0 && (
        <ActionButton label="Pay oldest first" variant="plain" onPress={() => setShares({})} />
      )}
      {editing && (
        <ShareSheet
          debt={editing}
          cents={paying.get(editing.id) ?? 0}
          onSave={(cents) => setShares({ ...shares, [editing.id]: cents })}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
