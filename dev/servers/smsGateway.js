import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { markup } from '@linteau/core/html.js';

const ACCOUNT = { login: 'linteau', password: 'sms-essai' };
const TEXTS_KEPT = 2000;

const rowOf = ({ to, text }, index) => markup`<li><b>${to}</b><p style="white-space:pre-line">${text}</p>
  <form method="post" action="/texts/${index}"><input name="text" aria-label="Reply" placeholder="Reply, or STOP"> <button>Reply</button>
  <button name="status" value="1">Delivered</button> <button name="status" value="2">Failed</button></form></li>`;

function addPages(front, texts) {
  front.register(async (pages) => {
    pages.register(formbody);
    pages.get('/texts', (request, reply) =>
      reply.type('text/html; charset=utf-8').send(
        String(markup`<!doctype html><html lang="en"><title>Text messages</title><body style="max-width:40em;margin:2em auto;font:15px system-ui">
          <h1>Text messages</h1>${texts.length === 0 && 'None yet.'}<ul>${texts.map(rowOf).reverse()}</ul></html>`),
      ),
    );
    pages.post('/texts/:index', async ({ params, body }, reply) => {
      const sms = texts[params.index];
      await fetch(body.status ? sms.receiptUrl(body.status) : sms.replyUrl(body.text));
      return reply.redirect('/texts');
    });
  });
}

/** Plays Kannel's sendsms interface, with its answers, and keeps what it is given. `/other` takes any request. */
export async function startSmsGateway(port = 0) {
  const [texts, others, refusals] = [[], [], []];
  const server = Fastify({ forceCloseConnections: true }).register(formbody);

  server.get('/cgi-bin/sendsms', ({ query }, reply) => {
    if (query.username !== ACCOUNT.login || query.password !== ACCOUNT.password)
      return reply.code(403).send('Authorization failed for sendsms');
    if (refusals.length > 0) return reply.code(refusals.shift()).send('Sending failed.');
    texts.push({
      ...query,
      receiptUrl: (status) => query['dlr-url'].replace('%d', status),
      replyUrl: (text) => `${query['dlr-url'].split('?')[0]}?${new URLSearchParams({ from: query.to, text })}`,
    });
    if (texts.length > TEXTS_KEPT) texts.shift();
    return reply.code(202).send('0: Accepted for delivery');
  });
  server.all('/other', ({ headers, body }) => ({ accepted: others.push({ headers, body: { ...body } }) }));

  const url = await server.listen({ host: '127.0.0.1', port });
  return {
    url,
    /** What a manager types in Settings. */
    settings: { gatewayUrl: `${url}/cgi-bin/sendsms`, ...ACCOUNT },
    others,
    to: (phone) => texts.filter(({ to }) => to === phone),
    /** Answers the next texts with these HTTP statuses. */
    refuseNext: (...statuses) => refusals.push(...statuses),
    page: { title: 'Text messages', path: '/texts' },
    addPages: (front) => addPages(front, texts),
    close: () => server.close(),
  };
}
