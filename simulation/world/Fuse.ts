export class PowerCut extends Error {}

/** Cuts the power at a chosen statement. Nothing more is read or written until a restart. */
export class Fuse {
  blown = false;
  private statementsLeft = Infinity;

  blowAfter(statements: number): void {
    this.statementsLeft = statements;
  }

  burn(): void {
    this.blown ||= this.statementsLeft-- <= 0;
    if (this.blown) throw new PowerCut('The power was cut');
  }
}
