import type { ReactElement } from 'react';

import { Page } from '@/components/layout';
import { Notice, Panel, PickField, type PickOption } from '@/components/ui';
import { usePreferences } from '@/features/settings/hooks/usePreferences';
import { useDevice } from '@/hooks/useDevice';
import { CARD_READER_LABELS, type CardReaderKind } from '@/services/cardReader/cardReader';
import { PRACTICE_READER_HELP } from '@/services/cardReader/practiceReader';

import { PendingCards } from '../components/PendingCards';
import { useChooseCardReader } from '../hooks/useCards';

type Choice = CardReaderKind | 'none';

const OPTIONS: PickOption<Choice>[] = [
  { value: 'none', label: 'None' },
  { value: 'terminal', label: CARD_READER_LABELS.terminal },
  { value: 'practice', label: CARD_READER_LABELS.practice },
];

const HINTS: Record<Choice, string> = {
  none: 'Card is not offered as a way to pay.',
  terminal:
    "Charge on your company's own card terminal, then enter its answer and approval code. No card number is stored.",
  practice: `Moves no money, and works only for practice sales. ${PRACTICE_READER_HELP}`,
};

export function CardReaderScreen(): ReactElement {
  const { premium, cardReader } = useDevice();
  const hidden = usePreferences().data?.hideCard;
  const choose = useChooseCardReader();
  const chosen = OPTIONS.find(({ value }) => value === cardReader)?.value ?? 'none';
  return (
    <Page>
      {!premium && (
        <Notice
          title="Cards need a premium license"
          message="Ask your office to upgrade the license, then sync this device."
        />
      )}
      {premium && hidden && <Notice message='Card stays hidden while "Hide card option" is on in Preferences.' />}
      <Panel>
        <PickField
          label="Reader"
          options={OPTIONS}
          value={chosen}
          hint={HINTS[chosen]}
          readOnly={!premium}
          onChange={(choice) => choose.run(choice === 'none' ? null : choice)}
        />
      </Panel>
      <PendingCards />
    </Page>
  );
}
