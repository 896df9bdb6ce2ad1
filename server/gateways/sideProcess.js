import { fork } from 'node:child_process';
import { Refusal } from '@linteau/core/refusal.js';

const ENTRY = new URL('./sideProcessEntry.js', import.meta.url);
const IDLE_MS = 10_000;

/**
 * Calls a module's exports in a process of its own, which ends when idle. Heavy work so stalls no request and keeps no
 * memory, and a file that crashes a decoder fails only the calls under way.
 */
export function createSideProcess(moduleUrl) {
  let running = null;
  let callCount = 0;

  function end(side = running) {
    if (side === running) running = null;
    clearTimeout(side?.idle);
    side?.child.kill();
  }

  function start() {
    const side = { child: fork(ENTRY, [moduleUrl], { serialization: 'advanced', execArgv: [] }), calls: new Map() };
    function fail(error) {
      end(side);
      for (const { reject } of side.calls.values()) reject(error);
    }
    side.child.on('error', fail);
    side.child.on('exit', (code, signal) => fail(new Error(`A side process ended with ${signal ?? code}`)));
    side.child.on('message', ({ id, result, refusal, error }) => {
      const { resolve, reject } = side.calls.get(id);
      side.calls.delete(id);
      if (side.calls.size === 0) side.idle = setTimeout(end, IDLE_MS, side);
      if (refusal || error) reject(error ?? new Refusal(refusal.code, refusal));
      else resolve(result);
    });
    return side;
  }

  function call(name, ...args) {
    const { child, calls, idle } = (running ??= start());
    clearTimeout(idle);
    const id = (callCount += 1);
    return new Promise((resolve, reject) => {
      child.send({ id, name, args });
      calls.set(id, { resolve, reject });
    });
  }

  return { call, close: () => end() };
}
