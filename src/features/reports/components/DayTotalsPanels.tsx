import { type DayTotals, type Tally, countOf, formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { FigureRow, Panel, Typography } from '@/components/ui';

import { AmountChart } from './AmountChart';

function TallyRow({ label, count, cents }: Tally & { label: string }): ReactElement {
  return <FigureRow label={`${label} (${count})`} value={formatCents(cents)} />;
}

/** The route summary and the collections of one day. */
export function DayTotalsPanels({ totals }: { totals: DayTotals }): ReactElement {
  const { sales, collections, onAccount, voidedCount } = totals;
  const byType = [
    { label: 'Invoices', ...sales.invoice },
    { label: 'Returns', ...sales.return, cents: 0 - sales.return.cents },
  ];
  const orders = { label: 'Orders', ...sales.order };
  const byMethod = [
    { label: 'Cash', ...collections.cash },
    { label: 'Checks', ...collections.check },
    { label: 'Cards', ...collections.card },
  ];
  return (
    <>
      <Section title="Route summary">
        <Panel>
          <AmountChart bars={[...byType, orders].map((bar) => ({ ...bar, cents: Math.abs(bar.cents) }))} />
          {byType.map((tally) => (
            <TallyRow key={tally.label} {...tally} />
          ))}
          <FigureRow label="Net sales" value={formatCents(totals.netSalesCents)} emphasized />
          <TallyRow {...orders} />
          <Typography variant="caption">
            Amounts include tax. An order is a sale once it is invoiced.
            {voidedCount > 0 && ` ${countOf(voidedCount, 'void')} left out.`}
          </Typography>
        </Panel>
      </Section>
      <Section title="Collections">
        <Panel>
          <AmountChart bars={byMethod} />
          {byMethod.map((tally) => (
            <TallyRow key={tally.label} {...tally} />
          ))}
          <FigureRow label="Collected" value={formatCents(totals.collectedCents)} emphasized />
          <TallyRow label="On account" {...onAccount} />
          <Typography variant="caption">A charge on account is still owed, so it is not collected.</Typography>
        </Panel>
      </Section>
    </>
  );
}
