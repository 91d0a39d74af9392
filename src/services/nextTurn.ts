/** Lets a request leave, and the screen draw, before more work holds the thread. */
export const nextTurn = (): Promise<void> => new Promise((resume) => setTimeout(resume));
