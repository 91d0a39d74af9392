/** A business rule said no. The message is written for the user; `field` names the input at fault. */
export class RuleError extends Error {
  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.name = 'RuleError';
  }
}
