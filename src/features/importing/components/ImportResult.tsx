import { type CsvRowError, type ImportOutcome, countOf } from '@route-sales/core';
import type { ReactElement } from 'react';

import { CardList, Section } from '@/components/layout';
import { FigureRow, Notice, Panel, Typography } from '@/components/ui';

interface ImportResultProps {
  fileName: string;
  outcome: ImportOutcome;
}

const IGNORED_COLUMNS_SHOWN = 8;

function Summary({ fileName, outcome }: ImportResultProps): ReactElement {
  const { created, updated, unchanged, errors, ignoredColumns } = outcome;
  const good = created + updated + unchanged;
  const total = good + errors.length;
  const unlisted = ignoredColumns.length - IGNORED_COLUMNS_SHOWN;
  return (
    <>
      <Notice
        tone={good > 0 && errors.length === 0 ? 'success' : 'warning'}
        title={
          total === 0
            ? 'No rows below the header'
            : `Imported ${good.toLocaleString('en-US')} of ${countOf(total, 'row')}`
        }
        message={errors.length > 0 ? `Correct the rows below in ${fileName}, then import it again.` : fileName}
      />
      <Panel>
        {Object.entries({ Created: created, Updated: updated, Unchanged: unchanged }).map(([label, count]) => (
          <FigureRow key={label} label={label} value={count.toLocaleString('en-US')} />
        ))}
        {ignoredColumns.length > 0 && (
          <Typography variant="caption" numberOfLines={6}>
            Columns not used: {ignoredColumns.slice(0, IGNORED_COLUMNS_SHOWN).join(', ')}
            {unlisted > 0 && ` and ${unlisted} more`}
          </Typography>
        )}
      </Panel>
      {errors.length > 0 && (
        <Section title={`${countOf(errors.length, 'row')} not imported`}>
          <Typography variant="caption">Row 1 is the first one below the header.</Typography>
        </Section>
      )}
    </>
  );
}

function renderError({ item: { row, reason } }: { item: CsvRowError }): ReactElement {
  return <Notice tone="warning" title={`Row ${row}`} message={reason} />;
}

export function ImportResult(props: ImportResultProps): ReactElement {
  return (
    <CardList
      data={props.outcome.errors}
      keyExtractor={({ row }) => String(row)}
      renderItem={renderError}
      ListHeaderComponent={<Summary {...props} />}
    />
  );
}
