const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** countOf(1200, 'line') → "1,200 lines" */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? noun : plural}`;
}
