import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Row } from '@/components/layout';
import { ActionButton, ChoiceChip, FormEntry, FormFailure, Notice, Sheet } from '@/components/ui';
import { guardedClose } from '@/hooks/useLeaveGuard';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { StopState } from '../data/stops';
import { useMarkStop, useSkipForm } from '../hooks/useStops';

const COMMON_REASONS = ['Closed', 'Nobody there', 'No order needed', 'Out of time'];

function SkipSheet({ customerId, onClose }: { customerId: string; onClose: () => void }): ReactElement {
  const navigation = useRootNavigation();
  const { control, setValue, submit, submitting } = useSkipForm(customerId, () => {
    onClose();
    navigation.goBack();
  });
  const reason = useWatch({ control, name: 'reason' });
  return (
    <Sheet
      title="Skip this stop"
      onClose={guardedClose(reason !== '' && !COMMON_REASONS.includes(reason), onClose)}
      footer={<ActionButton label="Skip" onPress={submit} busy={submitting} />}
    >
      <Row wrap style={{ rowGap: 0 }}>
        {COMMON_REASONS.map((common) => (
          <ChoiceChip
            key={common}
            label={common}
            selected={reason === common}
            onPress={() => setValue('reason', common, { shouldValidate: true })}
          />
        ))}
      </Row>
      <FormEntry control={control} name="reason" label="Reason" />
      <FormFailure control={control} />
    </Sheet>
  );
}

/** Ends a stop that has no sale, or takes that back. */
export function StopOutcome({ customerId, stop }: { customerId: string; stop: StopState }): ReactElement {
  const [skipping, setSkipping] = useState(false);
  const mark = useMarkStop(customerId);
  return (
    <>
      {stop.status === 'pending' ? (
        <Row>
          <ActionButton label="Skip stop" variant="secondary" size="compact" grow onPress={() => setSkipping(true)} />
          <ActionButton
            label="Mark visited"
            variant="secondary"
            size="compact"
            grow
            onPress={() => mark.run('visited')}
          />
        </Row>
      ) : (
        <Notice tone="neutral" message={stop.reason ? `Skipped: ${stop.reason}` : 'Visited, with no sale.'}>
          <ActionButton
            label="Back to pending"
            variant="secondary"
            size="compact"
            onPress={() => mark.run('pending')}
          />
        </Notice>
      )}
      {skipping && <SkipSheet customerId={customerId} onClose={() => setSkipping(false)} />}
    </>
  );
}
