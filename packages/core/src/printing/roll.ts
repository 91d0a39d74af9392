import type { PrintedFigure, PrintedLine, Printout } from './printout';

/** Each of the three languages has a resident fixed-width font of this pitch, so one layout serves them all. */
export const DOTS_PER_COLUMN = 12;

/** One bit a dot, most significant first; 1 is black. */
export interface Bitmap {
  bytesPerRow: number;
  height: number;
  bits: Uint8Array;
}

export type RollRow =
  { kind: 'text'; text: string; tall: boolean } | { kind: 'rule' } | { kind: 'image'; bitmap: Bitmap };

export interface RollOptions {
  columns: number;
  /** Respells text in the characters that the printer has, each one column wide. */
  spell: (text: string) => string;
  /** The printout's pictures, as dots. */
  logo: Bitmap | null;
  signature: Bitmap | null;
}

const RULE: RollRow = { kind: 'rule' };

function textRow(text: string, tall = false): RollRow {
  return { kind: 'text', text, tall };
}

function image(bitmap: Bitmap | null): RollRow[] {
  return bitmap ? [{ kind: 'image', bitmap }] : [];
}

/** Breaks at spaces, and inside a word only when it is longer than the paper is wide. */
function wrap(text: string, columns: number): string[] {
  const rows: string[] = [];
  let start = 0;
  while (text.length - start > columns) {
    const space = text.slice(start, start + columns + 1).lastIndexOf(' ');
    rows.push(text.slice(start, start + (space > 0 ? space : columns)));
    start += space > 0 ? space + 1 : columns;
  }
  return start < text.length ? [...rows, text.slice(start)] : rows;
}

/** Lays a printout out for a paper roll. No text row holds a control character or exceeds the width. */
export function layOutRoll(printout: Printout, { columns, spell, logo, signature }: RollOptions): RollRow[] {
  const plain = (text: string): string =>
    spell(text)
      .replace(/[\x00-\x20\x7f-\xa0]+/g, ' ')
      .trim();
  const wrapped = (text: string, width = columns): string[] => wrap(plain(text), width);
  const paragraph = (text: string): string[] => text.split('\n').flatMap((line) => wrapped(line));
  const flush = (rows: string[]): RollRow[] => rows.map((row) => textRow(row));
  const centered = (rows: string[], tall = false): RollRow[] =>
    rows.map((row) => textRow(row.padStart((columns + row.length) >> 1), tall));

  /** The value ends at the right edge, on a row of its own when the label leaves it no room. */
  function figure({ label, value, emphasized }: PrintedFigure, indent = ''): RollRow[] {
    const rows = wrapped(label, columns - indent.length).map((row) => indent + row);
    for (const [index, part] of wrapped(value).entries()) {
      const shares = index === 0 && (rows.at(-1) ?? '').length + part.length < columns;
      const left = shares ? (rows.pop() ?? '') : '';
      rows.push(left + part.padStart(columns - left.length));
    }
    return rows.map((row) => textRow(row, emphasized));
  }

  function line({ code, name, qty, unitPrice, discount, total }: PrintedLine): RollRow[] {
    const label = `${qty} x ${unitPrice}${discount ? ` less ${discount}` : ''}`;
    return [...flush(wrapped(`${code} ${name}`)), ...figure({ label, value: total }, '  ')];
  }

  const { customer, marks, note } = printout;
  const blocks: RollRow[][] = [
    [
      ...image(logo),
      ...centered(wrapped(printout.companyName), true),
      ...centered(printout.companyDetails.flatMap(paragraph)),
    ],
    [
      ...centered([...wrapped(printout.title), ...marks.map((mark) => `*** ${mark} ***`)], true),
      ...printout.facts.flatMap((fact) => figure(fact)),
    ],
    customer ? flush([...wrapped(customer.name), ...paragraph(customer.address)]) : [],
    printout.lines.flatMap(line),
    ...printout.figureGroups.map((group) => group.flatMap((entry) => figure(entry))),
    flush(paragraph(note ?? '')),
    signature ? [...image(signature), ...centered(['Customer signature'])] : [],
  ];
  return blocks.filter((block) => block.length > 0).flatMap((block, index) => (index ? [RULE, ...block] : block));
}
