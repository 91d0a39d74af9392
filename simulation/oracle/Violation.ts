export type ViolationKind = 'lost' | 'duplicated' | 'wrongBalances' | 'other';

export class Violation extends Error {
  constructor(
    readonly kind: ViolationKind,
    message: string,
  ) {
    super(message);
  }
}
