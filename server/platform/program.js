import { SetupError } from './settings.js';

/** Runs an entry point. A SetupError ends it with its message alone. */
export async function runProgram(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

/** Calls `stop` once when the process is asked to end, or loses its parent, then exits. */
export function onShutdown(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) {
    process.on(signal, () => {
      stopping ??= runProgram(stop).then(() => process.exit(0));
    });
  }
}

/** Starts listening, and names the setting to change when the port is taken. */
export async function listenOn(server, { host, port }, setting) {
  try {
    return await server.listen({ host, port });
  } catch (error) {
    if (!error.syscall) throw error;
    const cause = error.code === 'EADDRINUSE' ? 'it is in use' : error.code;
    throw new SetupError(`Cannot listen on ${host}:${port} (${cause}): set ${setting} to another.`);
  }
}
