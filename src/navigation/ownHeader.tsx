/** A phone keeps the platform's header. */
export const ownHeader = undefined;
