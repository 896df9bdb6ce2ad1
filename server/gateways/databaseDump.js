import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { SetupError } from '../platform/settings.js';

/** PostgreSQL's own pg_dump and psql. */
export function createDatabaseDump({ databaseUrl }) {
  // Every user of the machine can read a program's arguments, so the password goes in its environment.
  const [, beforePassword, password, afterPassword] = /^(\w+:\/\/[^:/@]*):([^/]*)(@.*)$/.exec(databaseUrl) ?? [];
  const address = password ? beforePassword + afterPassword : databaseUrl;
  const env = { ...process.env, ...(password && { PGPASSWORD: decodeURIComponent(password) }) };

  async function run(program, args, connect) {
    const child = spawn(program, [...args, '--no-password', '--dbname', address], { env });
    const [ending, complaint, transfer] = await Promise.allSettled([
      once(child, 'close'),
      text(child.stderr),
      connect(child),
    ]);
    if (ending.reason) throw new SetupError(`${program} could not be started: install PostgreSQL’s client programs.`);
    if (ending.value[0] !== 0)
      throw new SetupError(`${program} failed: ${complaint.value.trim() || transfer.reason?.message}`);
    if (transfer.reason) throw transfer.reason;
  }

  return {
    /** Pipes one consistent snapshot, as SQL, through the given streams. */
    dump: (...streams) =>
      run('pg_dump', ['--no-owner', '--no-privileges', '--no-comments'], ({ stdout }) => pipeline(stdout, ...streams)),

    /** Runs SQL in one transaction. The commit comes last in the text, so that a source that is cut short changes nothing. */
    load(source) {
      async function* script() {
        yield 'begin;\n';
        yield* source;
        yield '\ncommit;\n';
      }
      return run('psql', ['--no-psqlrc', '--quiet', '--set', 'ON_ERROR_STOP=1'], ({ stdin, stdout }) => {
        stdout.resume();
        return pipeline(script(), stdin);
      });
    },
  };
}
