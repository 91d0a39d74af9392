import { PAGE_MARGIN_POINTS } from '@route-sales/core';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPage } from './port';

const LETTER_POINTS = { width: 612, height: 792 };
/** iOS ignores the page's own margins. */
const margins = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

/** Writes the PDF to the cache, under a name that means something to the customer, and returns its URI. */
export async function writePdfFile({ title, html }: PdfPage): Promise<string> {
  const { uri } = await printToFileAsync({ html, ...LETTER_POINTS, margins });
  const named = new File(Paths.cache, `${title.replace(/[^A-Za-z0-9]+/g, '-')}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  return named.uri;
}
