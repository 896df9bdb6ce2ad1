import { sql } from '../../platform/sql.js';
import { identifyAddress } from '../places/streetLines.js';

/** What the do-not-contact list keeps of a `phone`, an `email` or a `postalAddress`. An address with no street has none. */
export function fingerprintOf({ secrets, agency }, kind, value) {
  const key = value && (kind === 'postalAddress' ? identifyAddress(value)?.key : value);
  return key ? secrets.digest('objection', agency.id, kind, key).toString('base64url') : null;
}

/** Those that stand for the person. An address does not, since neighbours share it. */
export const personalFingerprints = (ctx, { phone, fax, email }) =>
  [fingerprintOf(ctx, 'phone', phone), fingerprintOf(ctx, 'phone', fax), fingerprintOf(ctx, 'email', email)].filter(
    Boolean,
  );

/** A contact's `doNotContact`, as SQL. */
export const hasObjected = (ctx, contact) =>
  sql`exists (select from objections o where o.agency_id = ${ctx.agency.id} and o.fingerprint = any (${personalFingerprints(ctx, contact)}))`;
