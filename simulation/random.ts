import { createCipheriv, createHash } from 'node:crypto';

/** A stream of random choices that depends only on its name. */
export class Random {
  private readonly stream;

  constructor(name: string) {
    this.stream = createCipheriv('aes-256-ctr', createHash('sha256').update(name).digest(), Buffer.alloc(16));
  }

  bytes(count: number): Buffer {
    return this.stream.update(Buffer.alloc(count));
  }

  /** From `low` to `high`, both included. */
  between(low: number, high: number): number {
    return low + (this.bytes(6).readUIntBE(0, 6) % (high - low + 1));
  }

  chance(probability: number): boolean {
    return this.between(0, 9_999) < probability * 10_000;
  }

  /** Undefined when there is nothing to choose from. */
  pick<T>(choices: readonly T[]): T {
    return choices[this.between(0, Math.max(choices.length - 1, 0))];
  }

  weighted<T extends { weight: number }>(choices: readonly T[]): T {
    let left = this.between(
      1,
      choices.reduce((total, { weight }) => total + weight, 0),
    );
    return choices.find(({ weight }) => (left -= weight) <= 0);
  }

  uuid(): string {
    const hex = this.bytes(16).toString('hex');
    return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
  }
}
