import { formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout';
import { FigureRow, Panel, StatusTag, Typography } from '@/components/ui';

import type { Handover } from '../data/handover';

/** The printout's title, marks and main figures. */
export function HandoverSummary({ handover: { printout, changeDueCents } }: { handover: Handover }): ReactElement {
  const { title, customer, marks, figureGroups } = printout;
  const mainFigures = figureGroups.flat().filter((figure) => figure.emphasized);
  return (
    <Panel>
      <Row wrap spread>
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        {marks.map((mark) => (
          <StatusTag key={mark} label={mark} tone={mark === 'COPY' ? 'neutral' : 'warning'} />
        ))}
      </Row>
      {customer && <Typography variant="strong">{customer.name}</Typography>}
      {mainFigures.map(({ label, value }) => (
        <FigureRow key={label} label={label} value={value} />
      ))}
      {changeDueCents > 0 && (
        <FigureRow label="Change due" value={formatCents(changeDueCents)} color="action" emphasized />
      )}
    </Panel>
  );
}
