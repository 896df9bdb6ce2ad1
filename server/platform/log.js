import pino from 'pino';

// Drivers quote the values that they turn down, and mail servers the recipient.
const withoutValues = (text) =>
  String(text)
    .replace(/: "[^"]*"/g, ': "…"')
    .replace(/[\w.+-]{1,64}@[\w.-]+/g, '…@…');

/** Logs hold routes, codes and stacks: never an address with its query, a header, a body or a row. */
export function createLog(level, destination) {
  const err = (error) => ({ code: error.code, stack: withoutValues(error.stack ?? error) });
  return pino({ level, serializers: { err, req: ({ method }) => ({ method }) } }, destination);
}
