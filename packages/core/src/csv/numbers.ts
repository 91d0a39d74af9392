import { RuleError } from '../errors';
import { Decimal } from '../money/decimal';
import { quoted } from './cellText';

type Mark = '.' | ',';

/** What a file's unmistakable numbers show of how it writes the others. */
export interface NumberStyle {
  decimalMarks: Set<Mark>;
  groupMarks: Set<Mark>;
  delimiter: string;
}

/** A price may have three decimals and an amount may not; a coordinate never reaches a thousand. */
export type NumberKind = 'price' | 'amount' | 'coordinate';

const OTHER_MARK = { '.': ',', ',': '.' } as const;
const TWO_WAYS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*(?:(?!\1)([.,])\d*)?$/;
const PLAIN = /^(?=.*\d)\d*(?:([.,])\d*)?$/;
const LONGEST_NUMBER = 40;

function withoutSign(text: string): { digits: string; negative: boolean } {
  const bare = text
    .replace(/US\$|USD|[$€£°]/gi, '')
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .trim();
  // The accounting format writes zero as "$ -" and negatives in brackets.
  if (bare === '-' && text.includes('$')) return { digits: '0', negative: false };
  const negated = /^(?:-(.*)|(.*)-|\((.*)\))$/.exec(bare)?.slice(1).join('');
  return { digits: (negated ?? bare.replace(/^\+/, '')).trim(), negative: negated !== undefined };
}

function marksOf(digits: string): { group?: string; decimal?: Mark } | null {
  const grouped = GROUPED.exec(digits);
  if (grouped) return { group: grouped[1], decimal: grouped[2] as Mark | undefined };
  const plain = PLAIN.exec(digits);
  return plain && { decimal: plain[1] as Mark | undefined };
}

export function numberStyleOf(cells: readonly string[], delimiter: string): NumberStyle {
  const style: NumberStyle = { decimalMarks: new Set(), groupMarks: new Set(), delimiter };
  for (const cell of cells) {
    if (cell.length > LONGEST_NUMBER) continue;
    const { digits } = withoutSign(cell);
    const marks = TWO_WAYS.test(digits) ? null : marksOf(digits);
    if (marks?.decimal) style.decimalMarks.add(marks.decimal);
    if (marks?.group === '.' || marks?.group === ',') {
      style.groupMarks.add(marks.group);
      style.decimalMarks.add(OTHER_MARK[marks.group]);
    }
  }
  return style;
}

/** Whether the mark in 1,234 or 1.234 is the decimal one. Null when nothing settles it. */
function isDecimalMark(mark: Mark, text: string, kind: NumberKind, style: NumberStyle): boolean | null {
  if (kind === 'coordinate') return true;
  const { decimalMarks, groupMarks, delimiter } = style;
  if (decimalMarks.size > 1) return null;
  if (decimalMarks.has(mark)) return true;
  if (groupMarks.has(mark)) return false;
  if (mark === ',') return kind === 'amount' || /^[-(]?\$/.test(text) ? false : null;
  if (kind === 'amount') return decimalMarks.has(',') ? false : null;
  // Spreadsheets write semicolons where the decimal mark is a comma.
  return decimalMarks.has(',') || delimiter === ';' ? null : true;
}

/** Reads a number however a spreadsheet formatted it, and refuses to guess at one that can be read two ways. */
export function readNumber(text: string, label: string, kind: NumberKind, style: NumberStyle): Decimal {
  const { digits, negative } = withoutSign(text.length > LONGEST_NUMBER ? '' : text);
  let marks = marksOf(digits);
  if (!marks && /^[\d.,]+E[+-]?\d+$/i.test(digits)) {
    throw new RuleError(`${label} ${text} is in scientific notation, which drops digits. Format the column as Number`);
  }
  if (!marks) throw new RuleError(`${label} ${quoted(text)} is not a number`);
  const doubtful = TWO_WAYS.exec(digits)?.[1] as Mark | undefined;
  if (doubtful) {
    const isDecimal = isDecimalMark(doubtful, text, kind, style);
    if (isDecimal === null) {
      const readings = `${digits.replace(doubtful, '')} or ${digits.replace(doubtful, '.')}0`;
      throw new RuleError(`${label} ${quoted(text)} is ambiguous: it can be read two ways. Write ${readings}`);
    }
    marks = isDecimal ? { decimal: doubtful } : { group: doubtful };
  }
  const ungrouped = marks.group ? digits.replaceAll(marks.group, '') : digits;
  // Past fifteen digits, a spreadsheet's number is binary noise: 2.4900000000000002.
  const value = Decimal(ungrouped.replace(',', '.')).prec(15);
  return negative && !value.eq(0) ? value.neg() : value;
}
