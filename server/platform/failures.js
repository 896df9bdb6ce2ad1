// A failure is `{code, detail}`, which is stored, and put into words for whoever reads it.

const MAX_DETAIL = 300;

/** What another server said, fit to store and to show. */
export const asDetail = (said) =>
  said
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .slice(0, MAX_DETAIL)
    .toWellFormed();

/** The failure of an HTTP request that got no answer. */
export const failureOfRequest = ({ code }) =>
  ['private_host', 'timeout'].includes(code) ? { code } : { code: 'unreachable', detail: code };
