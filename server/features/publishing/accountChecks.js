import { API_ADDRESS, PUBLISHING_LIMITS } from '@linteau/core/listing/schemas.js';
import { invalid, Refusal } from '@linteau/core/refusal.js';
import { sql } from '../../platform/sql.js';
import { formatOf, FORMATS } from './formats/index.js';
import { fileNameOf } from './settings.js';

const choose = (field, choices) => invalid({ [field]: ['not_a_choice', { choices: choices.join(', ') }] });
const codesOf = (list) => list.map(({ code }) => code);

function checkOptions({ choices = {} }, { options = {} }) {
  for (const [name, value] of Object.entries(options)) {
    if (!Object.hasOwn(choices, name)) throw invalid({ options: 'malformed' });
    if (!choices[name].includes(value)) throw choose(`options.${name}`, choices[name]);
  }
}

function checkApi({ settings }, format, account) {
  const { url, signInUrl, accountId, username, sealedPassword: password, sites } = account;
  const blank = Object.entries({ url, signInUrl, accountId, username, password }).filter(([, value]) => !value);
  if (blank.length > 0) throw invalid(Object.fromEntries(blank.map(([field]) => [field, 'required'])));
  // A secret goes unencrypted only to a host of the operator's own.
  for (const field of ['url', 'signInUrl']) {
    const { protocol, hostname } = new URL(account[field]);
    const isSafe = protocol === 'https:' || (protocol === 'http:' && settings.allowedPrivateHosts.includes(hostname));
    if (!isSafe) throw invalid({ [field]: 'not_an_api_address' });
  }
  if (!format.sites) return;
  if (sites.length === 0) throw invalid({ sites: 'required' });
  if (codesOf(sites).some((code) => !codesOf(format.sites).includes(code)))
    throw choose('sites', codesOf(format.sites));
}

export async function checkAccount(ctx, account) {
  const format = formatOf(account);
  if (!format) throw choose('format', codesOf(FORMATS));
  checkOptions(format, account);
  if (format.api) checkApi(ctx, format, account);
  else if (API_ADDRESS.test(account.url)) throw invalid({ url: 'not_a_file_server' });

  const others = (await ctx.db.all(sql`select * from portal_accounts where agency_id = ${ctx.agency.id}`)).filter(
    ({ id }) => id !== account.id,
  );
  if (others.length >= PUBLISHING_LIMITS.accounts)
    throw new Refusal('too_many_portals', { params: { max: PUBLISHING_LIMITS.accounts } });
  const placeOf = (one) => (formatOf(one).api ? one.accountId : [one.username, fileNameOf(one)].join('\n'));
  const rival = account.url && others.find((other) => other.url === account.url && placeOf(other) === placeOf(account));
  if (rival) throw new Refusal('same_portal_file', { params: { name: rival.name } });
}
