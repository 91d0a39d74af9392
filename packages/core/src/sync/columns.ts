import { z } from 'zod';

/** Rows as one array a field, which is shorter than one object a row and compresses better. */
export type Columns<Row> = { [Field in keyof Row]: Row[Field][] };

export function rowCount(columns: object): number {
  return (Object.values(columns)[0] as unknown[]).length;
}

export function isOfOneLength(columns: Record<string, unknown[]>): boolean {
  return Object.values(columns).every(({ length }) => length === rowCount(columns));
}

export function rowsFrom<Row>(columns: Columns<Row>): Row[] {
  const fields = Object.keys(columns) as (keyof Row)[];
  return Array.from({ length: rowCount(columns) }, (_, position) => {
    const row = {} as Row;
    for (const field of fields) row[field] = columns[field][position] as Row[keyof Row];
    return row;
  });
}

export function columnsSchema({ shape }: z.ZodObject): z.ZodType {
  const columns = Object.entries(shape).map(([field, schema]) => [field, z.array(schema)] as const);
  return z.object(Object.fromEntries(columns)).refine(isOfOneLength, 'must be of one length');
}
