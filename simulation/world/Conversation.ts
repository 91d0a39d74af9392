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

  begin(run: Promise<unknown>): Promise<void> {
    run.then(
      () => (this.outcome = { error: null }),
      (error) => (this.outcome = { error }),
    );
    return this.standstill();
  }

  send(request: Request): Promise<Reply> {
    return new Promise((resolve, reject) => this.calls.push({ request, resolve, reject }));
  }

  /** Hands over the reply, or with an error breaks the connection. */
  finish(call: Call<Request, Reply>, error?: Error): Promise<void> {
    this.calls.splice(this.calls.indexOf(call), 1);
    if (error) call.reject(error);
    else call.resolve(call.reply);
    return this.standstill();
  }

  private async standstill(): Promise<void> {
    do await setImmediate();
    while (!this.outcome && this.calls.length === 0);
  }
}
