import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const IDLE_MS = 5000;

/** Makes PDFs one at a time in a thread, so that a long one stalls no request. An idle thread gives its memory back. */
export function createPdfGateway() {
  let thread = null;
  let idle;
  let last = Promise.resolve();

  function close() {
    clearTimeout(idle);
    const closing = thread?.terminate();
    thread = null;
    return closing;
  }

  async function renderNow(definition) {
    clearTimeout(idle);
    thread ??= new Worker(new URL('./pdfThread.js', import.meta.url));
    try {
      thread.postMessage(definition);
      const [bytes] = await once(thread, 'message');
      idle = setTimeout(close, IDLE_MS);
      return Buffer.from(bytes);
    } catch (error) {
      await close();
      throw error;
    }
  }

  return {
    /** The bytes of a pdfmake definition, which must be plain data. `footerText` goes on each page, with its number. */
    render(definition) {
      const job = () => renderNow(definition);
      return (last = last.then(job, job));
    },
    close,
  };
}
