import type { PrintedLine, Printout } from './printout';

/** A cautious model of the Letter page: heights in lines of text, and widths in pixels. */
const LINES = { page: 57, letterhead: 13, signature: 10, rowPadding: 0.5, figure: 2 };
const COLUMN_PIXELS = { code: 100, name: 270, note: 350 };
const LETTER_PIXELS = { space: 3.5, ordinary: 6.5, capital: 9, otherScript: 12 };

function widthOf(word: string): number {
  const capitals = word.match(/[A-Zmw]/g)?.length ?? 0;
  const others = word.match(/[^\x00-\u024f]/g)?.length ?? 0;
  return (
    capitals * LETTER_PIXELS.capital +
    others * LETTER_PIXELS.otherScript +
    (word.length - capitals - others) * LETTER_PIXELS.ordinary
  );
}

function wrappedLines(text: string, columnPixels: number): number {
  let lines = 0;
  let room = 0;
  for (const width of text.split(' ').map(widthOf)) {
    if (width > room) {
      const taken = Math.ceil(width / columnPixels);
      lines += taken;
      room = taken * columnPixels;
    }
    room -= width + LETTER_PIXELS.space;
  }
  return Math.max(lines, 1);
}

function closingLines({ note, figureGroups }: Printout): number {
  const noteLines = note?.split('\n').reduce((sum, text) => sum + wrappedLines(text, COLUMN_PIXELS.note), 0) ?? 0;
  return Math.max(noteLines + LINES.signature, figureGroups.flat().length * LINES.figure);
}

/** The print engine on iOS does not repeat a table's header, so each page gets a table of its own. */
export function linesByPage(printout: Printout): PrintedLine[][] {
  const { lines, companyDetails, customer, facts } = printout;
  const addressLines = [...companyDetails, customer?.address].join('\n').split('\n').length;
  let room = LINES.page - LINES.letterhead - Math.max(addressLines, facts.length);
  const pages: PrintedLine[][] = [];
  for (const [index, line] of lines.entries()) {
    const textLines = Math.max(
      wrappedLines(line.name, COLUMN_PIXELS.name),
      wrappedLines(line.code, COLUMN_PIXELS.code),
    );
    // The last line stays with the totals, so that they never stand on a page alone.
    const height = textLines + LINES.rowPadding + (index === lines.length - 1 ? closingLines(printout) : 0);
    if (pages.length === 0 || height > room) pages.push([]);
    room = (height > room ? LINES.page : room) - height;
    pages.at(-1)?.push(line);
  }
  return pages;
}
