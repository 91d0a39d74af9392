import Sqlite from 'better-sqlite3';
import { copyFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** In memory where the system offers that, since every commit waits for the disk. */
export function scratchFolder(): string {
  return mkdtempSync(path.join(existsSync('/dev/shm') ? '/dev/shm' : tmpdir(), 'route-sales-simulation-'));
}

/** Both databases must be closed. */
export function replaceDatabase(source: string, target: string): void {
  for (const suffix of ['-wal', '-shm']) rmSync(target + suffix, { force: true });
  copyFileSync(source, target);
}

/** A connection of the simulation's own, which sees only what has been committed. */
export class Inspector {
  private readonly database: Sqlite.Database;
  private readonly statements = new Map<string, Sqlite.Statement>();
  private version: unknown;

  constructor(file: string) {
    this.database = new Sqlite(file);
  }

  rows(sql: string, ...parameters: unknown[]): any[] {
    if (!this.statements.has(sql)) this.statements.set(sql, this.database.prepare(sql));
    return this.statements.get(sql).all(parameters);
  }

  /** Whether anything was committed since the last time of asking. */
  hasChanged(): boolean {
    const before = this.version;
    this.version = this.rows('pragma data_version')[0].data_version;
    return this.version !== before;
  }

  copyTo(file: string): void {
    rmSync(file, { force: true });
    this.database.prepare('vacuum into ?').run(file);
  }

  close(): void {
    this.database.close();
  }
}
