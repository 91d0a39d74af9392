import { setImmediate } from 'node:timers/promises';

export interface Call<Request, Reply> {
  request: Request;
  /** Set once the server has answered, while the answer is still on its way. */
  reply?: Reply;
  resolve(reply: Reply): void;
  reject(error: Error): void;
}

/** A client's run, which stands still at each call to the server until the schedule moves it on. */
export class Conversation<Request, Reply> {
  readonly calls: Call<Request, Reply>[] = [];
  outcome: { error: unknown } | null = null;
  private wake = (): void => undefined;

  begin(run: Promise<unknown>): Promise<void> {
    const end = (error: unknown): void => {
      this.outcome = { error };
      this.wake();
    };
    run.then(() => end(null), end);
    return this.standstill();
  }

  send(request: Request): Promise<Reply> {
    return new Promise((resolve, reject) => {
      this.calls.push({ request, resolve, reject });
      this.wake();
    });
  }

  /** Hands over the reply, or with an error breaks the connection. */
  finish(call: Call<Request, Reply>, error?: Error): Promise<void> {
    this.calls.splice(this.calls.indexOf(call), 1);
    if (error) call.reject(error);
    else call.resolve(call.reply);
    return this.standstill();
  }

  private async standstill(): Promise<void> {
    if (!this.outcome && this.calls.length === 0) await new Promise<void>((wake) => (this.wake = wake));
    // The client may store one page while it waits for the next.
    for (let turn = 0; turn < 2; turn++) await setImmediate();
  }
}
