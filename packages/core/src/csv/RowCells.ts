import type { z } from 'zod';

import { RuleError } from '../errors';
import { TEXT_LIMITS } from '../records/fields';
import { isShortenedNumber, quoted, textOfCell } from './cellText';
import type { Header, Layout } from './headers';
import { type NumberKind, type NumberStyle, readNumber } from './numbers';

/** Undefined when the file has no such column, and null when the cell is blank. */
export type Cell<Value> = Value | null | undefined;

const YES = /^(y|yes|t|true|1|1\.0|x|✓|tax|taxable|active)$/i;
const NO = /^(n|no|f|false|0|0\.0|non|non[- ]?tax(able)?|(tax[- ])?exempt|not[- ]?active|inactive)$/i;
/** These answer for themselves, whichever way round the header asks. */
const SPELLED_OUT = /tax|non|exempt|active/i;

/** Reads the cells of one row as values. A bad cell throws a `RuleError`, whose message is the row's reason. */
export class RowCells<Column extends string> {
  constructor(
    private readonly cells: readonly string[],
    private readonly file: { layout: Layout<Column>; header: Header<Column>; style: NumberStyle },
  ) {}

  private label(column: Column): string {
    return this.file.layout.headers[column][0] ?? column;
  }

  private written(column: Column): string {
    return this.cells[this.file.header.positions.get(column) ?? -1] ?? '';
  }

  has(column: Column): boolean {
    return this.file.header.positions.has(column);
  }

  /** The header that the file gives a column. */
  heading(column: Column): string {
    return this.file.header.cells[this.file.header.positions.get(column) ?? -1] ?? '';
  }

  text(column: Column, limit: keyof typeof TEXT_LIMITS = 'name'): Cell<string> {
    if (!this.has(column)) return undefined;
    const text = textOfCell(this.written(column), this.label(column));
    if (text.length > TEXT_LIMITS[limit]) {
      throw new RuleError(`${this.label(column)} is longer than ${TEXT_LIMITS[limit]} characters`);
    }
    return text || null;
  }

  /** Digits that are a name and not an amount, so they stay text and keep their zeros. */
  code(column: Column, limit: keyof typeof TEXT_LIMITS = 'code'): Cell<string> {
    const text = this.text(column, limit);
    if (!text || !isShortenedNumber(this.written(column))) return text;
    const otherWay = column === 'barcode' ? ', or delete the column to import the rest' : '';
    throw new RuleError(
      `${this.label(column)} ${text} is in scientific notation: a spreadsheet dropped its digits. Format the column as Text and enter it again${otherWay}`,
    );
  }

  private flag(column: Column): Cell<boolean> {
    const text = this.text(column);
    if (text == null) return text;
    if (YES.test(text) || NO.test(text)) return YES.test(text);
    throw new RuleError(`${this.label(column)} ${quoted(text)} must be yes or no`);
  }

  /** A file may ask the opposite of the field, as "Tax exempt" does of taxable. */
  flagOrOpposite(column: Column, opposite: Column): Cell<boolean> {
    if (this.has(column)) return this.flag(column);
    const flag = this.flag(opposite);
    return flag == null || SPELLED_OUT.test(this.written(opposite)) ? flag : !flag;
  }

  /** `entry` is the rule that a form applies to the same field. */
  number<Value>(column: Column, kind: NumberKind, entry: z.ZodType<Value, string>): Cell<Value> {
    const text = this.text(column);
    if (text == null) return text;
    const checked = entry.safeParse(readNumber(text, this.label(column), kind, this.file.style).toFixed());
    if (checked.success) return checked.data;
    throw new RuleError(`${checked.error.issues[0]?.message.toLowerCase()}, not ${quoted(text)}`);
  }
}
