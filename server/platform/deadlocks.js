const DEADLOCK_DETECTED = '40P01';
const MAX_TRIES = 3;

/**
 * Runs a transaction again when PostgreSQL has undone it to end a deadlock. No one order of locks suits every write:
 * a merge goes from a contact to its properties and messages, and an offer or a delivery the other way.
 */
export async function retryingDeadlocks(transact) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await transact();
    } catch (error) {
      if (error.code !== DEADLOCK_DETECTED || tries === MAX_TRIES) throw error;
    }
  }
}
