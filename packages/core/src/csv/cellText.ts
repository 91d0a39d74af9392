import { RuleError } from '../errors';

const FORMULA = /^(\s*[=+\-@]|[\t\r])/;
const NO_VALUE = /^(null|n\/a|[-–—]{1,3})$/i;
/** How a spreadsheet shortens a long number: 4.9E+10. */
const SCIENTIFIC = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#{2,})$/;

/** Text that a spreadsheet or the import would take for something else, however many apostrophes lead it. */
function isSpecial(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return [FORMULA, NO_VALUE, SPREADSHEET_ERROR, SCIENTIFIC].some((form) => form.test(bare)) || /^'+\d+$/.test(text);
}

/** A leading apostrophe is the spreadsheets' own mark for "this is text". `textOfCell` takes it off again. */
export function cellOfText(text: string | null): string {
  return text && isSpecial(text) ? `'${text}` : (text ?? '');
}

/** What a cell says, without the wrapping that spreadsheets and databases add. Empty when it says nothing. */
export function textOfCell(cell: string, label: string): string {
  // After ", " the parser leaves a cell's quotes on.
  const unquoted = /^ +"([^"]*)" *$/.exec(cell)?.[1] ?? cell;
  const text = unquoted.replace(/[\u200b\ufeff]/g, '').trim();
  if (text.startsWith("'") && (isSpecial(text.slice(1)) || /^'\d+$/.test(text))) return text.slice(1);
  if (SPREADSHEET_ERROR.test(text)) throw new RuleError(`${label} holds the spreadsheet error ${text}`);
  return NO_VALUE.test(text) ? '' : (/^="([^"]*)"$/.exec(text)?.[1] ?? text);
}

/** Digits that a spreadsheet shortened, unless the cell is marked as text. */
export function isShortenedNumber(cell: string): boolean {
  return SCIENTIFIC.test(cell.trim());
}

/** A value as a message shows it. */
export function quoted(text: string): string {
  return `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
}
