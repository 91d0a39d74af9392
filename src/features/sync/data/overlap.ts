import { nextTurn } from '@/services/nextTurn';

/** Does `work` while a request is on its way. Both have ended by the time that either one's failure is thrown. */
export async function whileAwaiting<Reply>(request: Promise<Reply>, work: () => Promise<void>): Promise<Reply> {
  const worked = nextTurn().then(work);
  await Promise.allSettled([request, worked]);
  await worked;
  return request;
}
