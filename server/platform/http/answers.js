/** An answer that is not JSON: a photo, a page, a file. `body` is text, a buffer or a stream. */
export class RawAnswer {
  constructor({ type, body, headers = {}, status = 200 }) {
    Object.assign(this, { type, body, headers, status });
  }
}

/** JSON that is text already, such as a stored answer. */
export const jsonAnswer = (body, status) =>
  new RawAnswer({ type: 'application/json; charset=utf-8', body, status, headers: { 'cache-control': 'no-store' } });

export const toAnswer = (result, { status = 200 }) =>
  result instanceof RawAnswer ? result : jsonAnswer(JSON.stringify(result ?? {}), status);

/** A page loosens the first of these for itself. */
const SAFE_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

export const sendAnswer = (reply, { status, type, headers, body }) =>
  reply.code(status).type(type).headers(SAFE_HEADERS).headers(headers).send(body);
