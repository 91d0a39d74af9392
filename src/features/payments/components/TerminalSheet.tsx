import { approvalCodeEntry, formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { DoubleTapShield, Row } from '@/components/layout';
import { ActionButton, FormEntry, Sheet, Typography } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { NO_ANSWER } from '@/services/cardReader/cardReader';

import type { TerminalPrompt } from '../hooks/useCards';

const schema = z.object({ code: approvalCodeEntry });

export function TerminalSheet({ step, amountCents, answer }: TerminalPrompt): ReactElement {
  const { control, submit } = useEntryForm(schema, { code: '' }, async ({ code }) =>
    answer({ status: 'approved', reference: code }),
  );
  const amount = formatCents(amountCents);
  return (
    <Sheet
      title={step === 'charge' ? `Charge ${amount} on the terminal` : `Was ${amount} charged?`}
      onClose={() => answer(NO_ANSWER)}
      footer={
        <DoubleTapShield>
          <Row>
            <ActionButton
              label="Declined"
              variant="danger"
              grow
              onPress={() => answer({ status: 'declined', reference: null })}
            />
            <ActionButton label="Approved" grow onPress={submit} />
          </Row>
          <ActionButton label="No answer yet" variant="plain" onPress={() => answer(NO_ANSWER)} />
        </DoubleTapShield>
      }
    >
      <Typography color="textSoft">
        {step === 'charge'
          ? 'Then enter what the terminal says.'
          : 'Look it up on the terminal, and do not charge it again. If it is not there, choose Declined.'}
      </Typography>
      <FormEntry
        control={control}
        name="code"
        label="Approval code"
        keypad="code"
        autoCapitalize="characters"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
