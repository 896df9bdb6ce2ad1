import { peopleOf } from '../backend/people.js';

/** The same makers of accounts and clients as on the real server. */
export function memoryPeople({ adapter, mails }) {
  async function transport({ method, url, headers, body }) {
    const { status, data } = await adapter({
      method,
      url,
      data: body instanceof FormData ? body : JSON.stringify(body),
      headers: {
        Authorization: headers.authorization,
        'X-Request-Id': headers['x-request-id'],
        'Accept-Language': headers['accept-language'],
      },
    });
    return { status, body: data };
  }
  return peopleOf({ transport, nextMail: (address) => mails.findLast(({ to }) => to === address) });
}
