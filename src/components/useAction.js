import { useRef, useState } from 'react';
import { useDevice } from '../lib/device.js';
import { noteFailure } from '../lib/failures.js';
import { toast } from './Toast.js';

/** `[run, busy]` for a button outside a form. It runs once at a time, and hands a failure's message to `showFailure`. */
export function useAction(work, showFailure = toast.failed) {
  const { crashes } = useDevice();
  const [busy, setBusy] = useState(false);
  // State comes too late for a double tap.
  const running = useRef(false);
  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      showFailure(noteFailure(error, crashes).message);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return [run, busy];
}
