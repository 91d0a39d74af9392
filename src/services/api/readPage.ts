import {
  type Changes,
  DOWNLOAD_ROWS,
  DOWNLOAD_SOURCES,
  type DownloadReply,
  downloadReplySchema,
  isOfOneLength,
} from '@route-sales/core';
import { z } from 'zod';

import { nextTurn } from '../nextTurn';

const LONGEST_TURN_MS = 15;
const [FEW_ROWS, MANY_ROWS] = [50, 500];
const outlineSchema = downloadReplySchema.extend({
  changes: z.record(z.string(), z.record(z.string(), z.custom<unknown[]>(Array.isArray))),
});
const columnSchemas = new Map<z.ZodType, z.ZodType<unknown[]>>();

/** Compiling costs more than it saves on the short pages of a usual sync. */
function columnSchema(field: z.ZodType, isLong: boolean): z.ZodType<unknown[]> {
  if (!isLong) return z.array(field);
  const schema = columnSchemas.get(field) ?? z.compile(z.array(field));
  columnSchemas.set(field, schema);
  return schema;
}

/** Checks a page a column at a time, so that a slow phone answers taps meanwhile. Gives nothing for a bad page. */
export async function readPage(data: unknown): Promise<DownloadReply | undefined> {
  const page = outlineSchema.safeParse(data).data;
  if (!page) return undefined;
  const changes: Record<string, object> = {};
  let turnBegan = performance.now();
  for (const source of DOWNLOAD_SOURCES.filter((name) => name in page.changes)) {
    const columns: Record<string, unknown[]> = {};
    for (const [name, field] of Object.entries<z.ZodType>(DOWNLOAD_ROWS[source].shape)) {
      const given = page.changes[source]?.[name];
      const column = columnSchema(field, (given?.length ?? 0) > MANY_ROWS).safeParse(given).data;
      if (!column) return undefined;
      columns[name] = column;
      if (column.length > FEW_ROWS && performance.now() - turnBegan > LONGEST_TURN_MS) {
        await nextTurn();
        turnBegan = performance.now();
      }
    }
    if (!isOfOneLength(columns)) return undefined;
    changes[source] = columns;
  }
  return { ...page, changes: changes as Changes };
}
