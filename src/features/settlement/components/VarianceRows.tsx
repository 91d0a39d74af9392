import { type Variances, formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';

import { FigureRow } from '@/components/ui';

export function VarianceRows({ cashCents, checksCents, totalCents }: Variances): ReactElement {
  const rows = [
    { label: 'Cash variance', cents: cashCents },
    { label: 'Check variance', cents: checksCents },
    { label: 'Variance', cents: totalCents, emphasized: true },
  ];
  return (
    <>
      {rows.map(({ cents, ...row }) => (
        <FigureRow
          key={row.label}
          {...row}
          value={`${cents > 0 ? '+' : ''}${formatCents(cents)}`}
          color={cents === 0 ? undefined : 'danger'}
        />
      ))}
    </>
  );
}
