import { amountToPay, changeCents, creditsOf, entryTitle, formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DoubleTapShield, Page, Section } from '@/components/layout';
import { ActionButton, FigureRow, FormFailure, Panel, SwitchRow } from '@/components/ui';
import { space } from '@/config/tokens';
import { useFeedback } from '@/store/feedback';

import type { Position } from '../data/position';
import type { PaymentFlow } from '../hooks/usePaymentFlow';
import { type TenderForm, useTenderForm } from '../hooks/useTenderForm';
import { DueCard } from './DueCard';
import { OpenInvoices } from './OpenInvoices';
import { PaymentRow } from './PaymentRow';
import { PendingCardNotice } from './PendingCards';
import { TenderFields } from './TenderFields';

const CREDITS_NAMED = 3;

const VERBS = {
  cash: (amount: string): string => `Take ${amount} cash`,
  check: (amount: string): string => `Take ${amount} check`,
  card: (amount: string): string => `Charge ${amount} to card`,
  account: (amount: string): string => `Charge ${amount} on account`,
};

function TenderFooter({ form }: { form: TenderForm }): ReactElement {
  const { preview, toPay, values, coveredByCredit } = form;
  const taking = coveredByCredit ? null : preview;
  const change = taking ? changeCents({ tenderedCents: null, ...taking }) : 0;
  const leftCents = taking ? toPay.dueCents - taking.amountCents : 0;
  const label = taking ? VERBS[values.method](formatCents(taking.amountCents)) : 'Take payment';
  // The button sits where the last screen's did, and under each sheet's.
  const topLayer = useFeedback(({ layers }) => layers.at(-1));
  return (
    <DoubleTapShield after={topLayer}>
      <FormFailure control={form.control} />
      {change > 0 && <FigureRow label="Change" value={formatCents(change)} emphasized />}
      {leftCents > 0 && <FigureRow label="Still due after this" value={formatCents(leftCents)} />}
      <ActionButton label={coveredByCredit ? 'Apply credit' : label} onPress={form.submit} busy={form.submitting} />
    </DoubleTapShield>
  );
}

function CreditOffer({ form, position }: { form: TenderForm; position: Position }): ReactElement | null {
  const { creditCents, netting } = amountToPay(position, true);
  if (creditCents === 0) return null;
  const titles = creditsOf(netting).map(entryTitle);
  const more = titles.length > CREDITS_NAMED ? ` and ${titles.length - CREDITS_NAMED} more` : '';
  return (
    <Panel style={styles.offer}>
      <SwitchRow
        label={`Use ${formatCents(creditCents)} credit`}
        hint={titles.slice(0, CREDITS_NAMED).join(', ') + more}
        value={form.withCredit}
        onChange={form.setWithCredit}
      />
    </Panel>
  );
}

export function TenderPage({ position, flow }: { position: Position; flow: PaymentFlow }): ReactElement {
  const form = useTenderForm(position, flow.take);
  const { document, payments, pendingCard } = position;
  // While the reader is at work its payment is already pending, which is not yet news.
  const blockedBy = form.submitting ? null : pendingCard;
  return (
    <Page footer={!blockedBy && <TenderFooter form={form} />}>
      <DueCard position={position} dueCents={form.toPay.dueCents} />
      {blockedBy ? (
        <PendingCardNotice card={blockedBy} check={flow.checkCard} />
      ) : (
        <>
          <CreditOffer {...{ form, position }} />
          {!form.coveredByCredit && <TenderFields {...{ form, position }} />}
          {!document && <OpenInvoices form={form} />}
        </>
      )}
      {document && payments.length > 0 && (
        <Section title="Taken so far">
          <Panel variant="rows">
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} documentId={document.id} variant="grouped" />
            ))}
          </Panel>
        </Section>
      )}
      {document && (
        <ActionButton label="Leave unpaid" variant="plain" disabled={form.submitting} onPress={flow.handOver} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ offer: { paddingVertical: space.xs } });
