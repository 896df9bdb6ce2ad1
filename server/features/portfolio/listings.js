import { agencyAnswer, memberAnswer } from '@linteau/core/accounts.js';
import {
  PUBLIC_AGENCY_FACTS,
  PUBLIC_AGENT_FACTS,
  PUBLIC_FACTS,
  publicListing,
} from '@linteau/core/listing/publicListing.js';
import { mandateAnswer } from '@linteau/core/mandates.js';
import { propertyAnswer } from '@linteau/core/properties/schemas.js';
import { columnsOf, objectOf, sql } from '../../platform/sql.js';
import { memberOrManagerRow } from '../accounts/members.js';
import { activeMandateOf } from './mandates/queries.js';

/** The events after which a property's public view may differ. */
export const LISTING_EVENTS = [
  'property.changed',
  'mandate.entered',
  'mandate.started',
  'mandate.amended',
  'mandate.cancelled',
  'mandate.expired',
];

const fieldsOf = (answer, names) => answer.pick(Object.fromEntries(names.map((name) => [name, true])));

const PROPERTY = columnsOf(
  fieldsOf(propertyAnswer, [...PUBLIC_FACTS, 'showExactAddress', 'address', 'lat', 'lng', 'precision']),
  'p',
);
const MANDATE = objectOf(fieldsOf(mandateAnswer, ['number', 'formerNumber', 'kind', 'feePct', 'feePayer']), 'm');
const AGENT = objectOf(fieldsOf(memberAnswer, PUBLIC_AGENT_FACTS), 'm');
export const PUBLIC_AGENCY_COLUMNS = columnsOf(fieldsOf(agencyAnswer, PUBLIC_AGENCY_FACTS), 'a');

const readPublicAgency = ({ db, agency }) =>
  db.one(sql`select ${PUBLIC_AGENCY_COLUMNS} from agencies a where a.id = ${agency.id}`);

/** The public view of the agency's properties with these ids, whatever their status, in the order of `ids`. */
export async function readListings(ctx, ids) {
  const agency = await readPublicAgency(ctx);
  const rows = await ctx.db.all(sql`
    select ${PROPERTY}, (select ${AGENT} from ${memberOrManagerRow(ctx, sql`p.owner_member_id`)}) as agent,
      (select ${MANDATE} from ${activeMandateOf(ctx, sql`p.id`)}) as mandate
    from unnest(${ids}::uuid[]) with ordinality wanted (id, rank)
    join properties p on p.agency_id = ${ctx.agency.id} and p.id = wanted.id
    order by wanted.rank`);
  return rows.map((property) => publicListing({ property, mandate: property.mandate, agency, agent: property.agent }));
}
