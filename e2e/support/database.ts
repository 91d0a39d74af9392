/** Runs in the page. Delays each message to the database's worker, and keeps them in order. */
export function slowDatabase(mostMs) {
  const post = Worker.prototype.postMessage;
  let sent = Promise.resolve();
  Worker.prototype.postMessage = function (...message) {
    sent = sent
      .then(() => new Promise((resume) => setTimeout(resume, Math.random() * mostMs)))
      .then(() => post.apply(this, message));
  };
}

/** The database answers nothing that is asked during `steps` until they have ended. */
export async function beforeDatabaseAnswers(page, steps) {
  const hold = await page.evaluateHandle(() => {
    const post = Worker.prototype.postMessage;
    const held = [];
    Worker.prototype.postMessage = function (...message) {
      held.push(() => post.apply(this, message));
    };
    return {
      release() {
        Worker.prototype.postMessage = post;
        for (const send of held) send();
      },
    };
  });
  await steps();
  await hold.evaluate(({ release }) => release());
}
