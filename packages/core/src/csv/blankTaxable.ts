/**
 * Whether a new record with a blank in the taxable column is taxable. A list that marks some rows as taxable, and
 * none as not, says no with its blanks.
 */
export function blankIsTaxable(rows: readonly { taxable?: boolean | null }[]): boolean {
  const answers = new Set(rows.map(({ taxable }) => taxable));
  return answers.has(false) || !answers.has(true);
}
