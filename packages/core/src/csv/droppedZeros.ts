import { RuleError } from '../errors';
import { nameKey } from '../text/fold';

/** What a spreadsheet makes of digits that it takes for a number. */
export function withoutZeros(code: string): string {
  return code.replace(/^0+(?=\d+$)/, '');
}

/**
 * A list that went through a spreadsheet may come back with 007 as 7, which would add each record a second time.
 * The function returned refuses a new code that is a stored namesake's without its zeros.
 */
export function droppedZerosCheck(
  stored: readonly { code: string | null; name: string }[] = [],
): (code: string | null | undefined, name: string) => void {
  const keyOf = (code: string, name: string): string => `${withoutZeros(code)} ${nameKey(name)}`;
  const padded = new Map(
    stored.flatMap(({ code, name }) => (code?.startsWith('0') ? [[keyOf(code, name), code]] : [])),
  );
  return (code, name) => {
    const original = code && padded.size > 0 && code === withoutZeros(code) && padded.get(keyOf(code, name));
    if (!original) return;
    throw new RuleError(
      `code ${code} looks like ${original} after a spreadsheet dropped its zeros. Format the column as Text and enter it again`,
    );
  };
}
