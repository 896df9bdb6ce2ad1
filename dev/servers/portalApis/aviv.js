import { randomUUID } from 'node:crypto';
import { PORTAL_PASSWORD } from '../portalFiles.js';

const problem = (reply, status, detail) => reply.code(status).send({ status, detail });

/** One item a page, so that a client has to follow `nextToken`. */
function pageOf(items, { nextToken = 0 }) {
  const next = Number(nextToken) + 1;
  return { items: items.slice(next - 1, next), ...(next < items.length && { nextToken: String(next) }) };
}

function statusOn(portal, verb, body) {
  const fails = portal === 'BD' && body?.media.length === 0;
  return {
    portals: [portal],
    status: fails ? `${verb}ING_FAILED` : `${verb}ED`,
    message: fails ? 'At least one picture is required' : 'Done',
    statusDate: new Date().toISOString(),
  };
}

export function playAviv(api, stockOf) {
  api.post('/token', ({ body }, reply) =>
    body.client_secret === PORTAL_PASSWORD
      ? { access_token: encodeURIComponent(body.intermediary_id), expires_in: 86_400, token_type: 'Bearer' }
      : problem(reply, 401, 'Unauthorized'),
  );

  const route = (method, url, answer) =>
    api.route({
      method,
      url,
      handler(request, reply) {
        const token = /^Bearer (.+)/.exec(request.headers.authorization)?.[1];
        if (!token) return problem(reply, 401, 'Unauthorized');
        const stock = stockOf(decodeURIComponent(token));
        const held = stock.get(request.params.id);
        const isKnown = !request.params.id || held?.body || (held && url.endsWith('statuses'));
        return isKnown
          ? answer({ stock, held, body: request.body, query: request.query, headers: request.headers }, reply)
          : problem(reply, 404, 'Not found');
      },
    });

  function accept(reply, held, verb, body) {
    const statuses = (body ?? held.body).portals.map((portal) => statusOn(portal, verb, body));
    Object.assign(held, { body, statuses, etag: `"${randomUUID()}"` });
    return reply.code(202).send({ classifiedId: held.classifiedId });
  }

  const holding = (stock, estateId) =>
    [...stock.values()].filter(
      ({ body }) => body && (!estateId || body.data.metaData.source.offererEstateId === estateId),
    );

  route('GET', '/classifieds', ({ stock, query }) =>
    pageOf(
      holding(stock, query.offererEstateId).map(({ classifiedId, body }) => ({ classifiedId, ...body })),
      query,
    ),
  );
  route('POST', '/classifieds', ({ stock, body }, reply) => {
    const [twin] = holding(stock, body.data.metaData.source.offererEstateId);
    if (twin) return problem(reply, 400, `This offererEstateId already belongs to ${twin.classifiedId}`);
    const classifiedId = randomUUID();
    return accept(reply, stock.set(classifiedId, { classifiedId }).get(classifiedId), 'CREAT', body);
  });
  route('GET', '/classifieds/:id', ({ held }, reply) =>
    reply.header('etag', held.etag).send({ classifiedId: held.classifiedId, ...held.body }),
  );
  route('PUT', '/classifieds/:id', ({ held, body, headers }, reply) =>
    (headers['if-match'] ?? held.etag) === held.etag
      ? accept(reply, held, 'UPDAT', body)
      : problem(reply, 412, 'Precondition failed'),
  );
  route('DELETE', '/classifieds/:id', ({ held }, reply) => accept(reply, held, 'DELET', null));
  route('GET', '/classifieds/:id/statuses', ({ held, query }) => pageOf(held.statuses, query));
}
