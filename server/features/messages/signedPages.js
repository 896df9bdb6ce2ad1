import { timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { clientPage } from '@linteau/core/documents/clientPage.js';
import { say } from '@linteau/core/language.js';
import { agencyContext } from '../../platform/context.js';
import { RawAnswer } from '../../platform/http/answers.js';
import { raw, sql } from '../../platform/sql.js';
import { getAgency } from '../accounts/agencies.js';

const [ID_BYTES, SIGNATURE_BYTES] = [16, 17];

const PAGE_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'",
};

const DEAD_LINK = {
  title: ['This link does not work', 'Ce lien ne fonctionne pas'],
  text: [
    'It may be incomplete or too old. Reply to the e-mail that you received, and the agency will see to it.',
    'Il est peut-être incomplet ou trop ancien. Répondez à l’e-mail que vous avez reçu : l’agence fera le nécessaire.',
  ],
};

const pageAnswer = (page, status) =>
  new RawAnswer({ type: 'text/html; charset=utf-8', body: clientPage(page), headers: PAGE_HEADERS, status });

const deadLink = ({ language }) =>
  pageAnswer(
    {
      agency: { name: 'Linteau', language },
      title: say(DEAD_LINK.title, language),
      text: say(DEAD_LINK.text, language),
    },
    404,
  );

/**
 * A page that a client reaches from an e-mail, by a signed link to one row of `table`. Gives `urlOf(ctx, id)`, and
 * `route(row)`, where the row's `page(ctx, id)` runs in the agency's context and gives what `clientPage` takes.
 */
export function signedPage(path, table) {
  const sign = ({ secrets }, idBytes) =>
    Buffer.concat([idBytes, secrets.digest('link', path, idBytes.toString('hex')).subarray(0, SIGNATURE_BYTES)]);

  function findRow(ctx) {
    const token = Buffer.from(ctx.params.token, 'base64url');
    const idBytes = token.subarray(0, ID_BYTES);
    if (token.length !== ID_BYTES + SIGNATURE_BYTES || !timingSafeEqual(token, sign(ctx, idBytes))) return null;
    return ctx.db.one(sql`select id, agency_id from ${raw(table)} where id = ${idBytes.toString('hex')}`);
  }

  return {
    urlOf: (ctx, id) =>
      `${ctx.settings.publicUrl}${path}/${sign(ctx, Buffer.from(id.replaceAll('-', ''), 'hex')).toString('base64url')}`,
    route: ({ page, ...row }) => ({
      url: `${path}/:token`,
      access: 'public',
      params: { token: z.string() },
      produces: 'text/html',
      ...row,
      async handler(request) {
        const linked = await findRow(request);
        if (!linked) return deadLink(request);
        const ctx = await agencyContext(request, request.db, linked.agencyId);
        return pageAnswer({ ...(await page(ctx, linked.id)), agency: await getAgency(ctx) });
      },
    }),
  };
}
