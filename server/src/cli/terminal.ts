import { getSystemErrorMap } from 'node:util';

/** Text from a device or a file must not be able to steer the terminal. */
export function printable(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

/** A file's error reads as it does from other commands: "items.csv: no such file or directory". */
export function describeFailure({ path, errno = 0, message, code }: NodeJS.ErrnoException): string {
  return path ? `${path}: ${getSystemErrorMap().get(errno)?.[1]}` : message || `${code}`;
}

export function printTable(rows: readonly Record<string, string>[], whenEmpty: string): void {
  if (!rows[0]) return console.log(whenEmpty);
  const lines = [Object.keys(rows[0]), ...rows.map((row) => Object.values(row).map(printable))];
  const widths = lines.reduce<number[]>(
    (widest, cells) => cells.map((cell, column) => Math.max(cell.length, widest[column] ?? 0)),
    [],
  );
  for (const cells of lines) {
    const padded = cells.map((cell, column) => cell.padEnd(widths[column] ?? 0));
    console.log(padded.join('  ').trimEnd());
  }
}
