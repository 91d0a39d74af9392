import type { RefusalCode } from '@route-sales/core';

/** Thrown anywhere under a route, it becomes the HTTP status of its code and a `{ code, message }` body. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}
