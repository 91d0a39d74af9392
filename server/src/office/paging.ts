import { OFFICE_PAGE_ROWS, type OfficePage } from '@route-sales/core';
import type { SelectQueryBuilder } from 'kysely';

export async function readPage<Tables, From extends keyof Tables, Row>(
  ordered: SelectQueryBuilder<Tables, From, Row>,
  page: number,
): Promise<OfficePage<Row>> {
  const rows = await ordered
    .limit(OFFICE_PAGE_ROWS + 1)
    .offset(page * OFFICE_PAGE_ROWS)
    .execute();
  return { rows: rows.slice(0, OFFICE_PAGE_ROWS) as Row[], more: rows.length > OFFICE_PAGE_ROWS };
}

export function mapPage<From, To>({ rows, more }: OfficePage<From>, convert: (row: From) => To): OfficePage<To> {
  return { rows: rows.map(convert), more };
}
