import { fork } from 'node:child_process';
import { once } from 'node:events';

const IDLE_MS = 5000;

/** Makes one PDF at a time in a process of its own, which ends when idle. A long one so stalls no request, and keeps no memory. */
function createPress(kind) {
  let press = null;
  let idle;
  let last = Promise.resolve();

  function start() {
    const child = fork(new URL('./pdf/press.js', import.meta.url), [kind], { serialization: 'advanced', execArgv: [] });
    const ended = new AbortController();
    child.once('exit', () => ended.abort());
    return { child, signal: ended.signal };
  }

  function close() {
    clearTimeout(idle);
    press?.child.kill();
    press = null;
  }

  async function renderNow(content) {
    clearTimeout(idle);
    if (!press || press.signal.aborted) press = start();
    press.child.send(content);
    const [bytes] = await once(press.child, 'message', { signal: press.signal });
    idle = setTimeout(close, IDLE_MS);
    return bytes;
  }

  function render(content) {
    const job = () => renderNow(content);
    return (last = last.then(job, job));
  }
  return { render, close };
}

export function createPdfGateway() {
  const [documents, ledgers] = ['document', 'ledger'].map(createPress);
  return {
    /** The bytes of a pdfmake definition, which must be plain data. `footerText` goes on each page, with its number. */
    render: documents.render,
    /** The bytes of one long table: `{title, subtitle, footerText, columns: [{heading, width}], rows}`. */
    renderLedger: ledgers.render,
    close: () => [documents, ledgers].forEach(({ close }) => close()),
  };
}
