import { describeTransferFailure } from '@linteau/core/listing/delivery.js';
import { Refusal } from '@linteau/core/refusal.js';
import { sql } from '../../platform/sql.js';
import { getAccount } from './accounts.js';
import { openApi, outcomeOfError } from './apis/index.js';
import { outcomeOf } from './callsOut.js';
import { formatOf } from './formats/index.js';
import { reachPortal } from './uploads.js';

const askApi = (ctx, account, question) =>
  question(openApi(ctx, account)).then(
    (answer) => ({ answer }),
    (error) => outcomeOfError(ctx, error),
  );

export async function listSites(ctx) {
  const account = await getAccount(ctx, ctx.params.id);
  const { api, sites } = formatOf(account);
  if (!api || sites) return { items: sites ?? [] };
  const { answer, failure } = await askApi(ctx, account, (gateway) => gateway.sites());
  if (failure)
    throw new Refusal('sites_unknown', { params: { reason: describeTransferFailure(failure, ctx.language) } });
  return { items: answer };
}

export async function tryAccount(ctx) {
  const account = await getAccount(ctx, ctx.params.id);
  if (!account.url) throw new Refusal('nothing_to_test');
  if (formatOf(account).api) return askApi(ctx, account, (api) => api.test());
  return { url: account.url, ...(await reachPortal(ctx, account)) };
}

export async function recordTry({ db, params, language, prepared: { url, failure, hostKey } }) {
  if (hostKey)
    await db.run(
      sql`update portal_accounts set host_key = ${hostKey} where id = ${params.id} and url = ${url} and host_key is null`,
    );
  return { ok: !failure, ...outcomeOf(failure, language) };
}
