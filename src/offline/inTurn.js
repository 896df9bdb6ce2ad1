/** Gives a function that runs async jobs one after another, in the order asked. */
export function createTurns() {
  let last = Promise.resolve();
  return function inTurn(job) {
    last = last.then(job, job);
    return last;
  };
}
