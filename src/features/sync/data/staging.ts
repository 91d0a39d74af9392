import { type Changes, DOWNLOAD_SOURCES, type DownloadSource, rowCount } from '@route-sales/core';

import { nextTurn } from '@/services/nextTurn';

import { isBulk, prepareBulk } from './bulkChanges';

export interface Piece {
  source: DownloadSource;
  columns: string;
}

/** The most rows to prepare in one go, so that a slow phone still answers a tap within 100 ms. */
const SLICE_ROWS: Partial<Record<DownloadSource, number>> = { customers: 700, items: 700, documents: 100 };

/** A page as the pieces that wait in staging. */
export async function piecesOf(changes: Changes, isLarge: boolean): Promise<Piece[]> {
  const pieces: Piece[] = [];
  for (const source of DOWNLOAD_SOURCES) {
    const whole: Record<string, unknown[]> | undefined = changes[source];
    const rows = whole ? rowCount(whole) : 0;
    const step = SLICE_ROWS[source] ?? rows;
    for (let start = 0; start < rows; start += step) {
      if (isLarge) await nextTurn();
      const slice = Object.fromEntries(
        Object.entries(whole ?? {}).map(([field, all]) => [field, all.slice(start, start + step)]),
      );
      pieces.push({
        source,
        columns: JSON.stringify(isBulk(source) ? prepareBulk(source, { [source]: slice }) : slice),
      });
    }
  }
  return pieces;
}
