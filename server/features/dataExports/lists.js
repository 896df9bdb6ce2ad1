import { criteriaInput } from '@linteau/core/criteria.js';
import { IMPORT_FIELDS } from '@linteau/core/imports.js';
import { fieldName } from '@linteau/core/language.js';
import { csvStream } from '../../platform/downloads.js';
import { everyItem } from '../../platform/paging.js';
import { empty, objectOf, raw, sql } from '../../platform/sql.js';
import { cellOf } from '../imports/spelling.js';

// Each list reads its table as `t`. A later column takes the place of an earlier one of the same name.
const lookUp =
  (table, shown) =>
  (column, as = column) =>
    raw(`(select ${shown} from ${table} where id = t.${column}) as ${as}`);
const member = lookUp('members', 'display_name');
const LINKS = sql`${lookUp('contacts', 'name')('contact_id')}, ${lookUp('properties', 'reference')('property_id')}`;
const SEARCH = objectOf(criteriaInput.omit({ id: true }), 's');
const mandateNumber = (alias) => raw(`coalesce(${alias}.number::text, ${alias}.former_number)`);
const except = (fields, ...left) => fields.filter((field) => !left.includes(field));

/** Where a photo is in the agency's archive. */
export const photoPathOf = (key) => `photos/${key}.jpg`;

const LISTS = {
  contacts: {
    fields: except(IMPORT_FIELDS.contacts, 'firstName', 'otherPhone', 'postcode', 'city'),
    among: sql`and t.retired_at is null`,
    orderBy: ['t.sort_name', 't.id'],
    select: () => sql`${member('owner_member_id')},
      to_json(array(select ${SEARCH} from criteria s where contact_id = t.id order by created_at, id)) as searches`,
    flatten: ({ searches: [first = {}, ...otherSearches], consentCalls, consentProofs }) =>
      Object.assign(first, {
        searchTown: first.centerLabel,
        searchCenter: first.center,
        drawnAreas: first.areas,
        consentCallsAt: consentCalls ? consentProofs.consentCalls?.at : null,
        otherSearches,
      }),
  },
  properties: {
    fields: except(IMPORT_FIELDS.properties, 'postcode', 'city', 'sellerFirstName', 'sellerNotes'),
    orderBy: ['t.reference'],
    select: ({ today }) => sql`${member('owner_member_id')},
      (select json_build_object('mandateNumber', ${mandateNumber('m')}, 'mandateKind', m.kind, 'startDate', m.start_date,
          'endDate', m.end_date, 'feePct', m.fee_pct, 'feePayer', m.fee_payer,
          'sellerName', c.name, 'sellerEmail', c.email, 'sellerPhone', c.phone, 'sellerAddress', c.postal_address)
        from (select t.contact_id) p left join mandates m on m.property_id = t.id and m.cancelled_at is null
        join contacts c on c.retired_at is null
          and c.id = (select coalesce(merged_into, id) from contacts where id = coalesce(m.seller_contact_id, p.contact_id))
        order by ${today}::date between m.start_date and m.end_date desc, m.number desc nulls last limit 1) as mandate`,
    // Only a pin is the agency's own: any other position is found again from the address.
    flatten: ({ mandate, precision, photoKeys }) => ({
      ...mandate,
      photoUrls: photoKeys.map(photoPathOf),
      ...(precision !== 'pin' && { lat: null, lng: null }),
    }),
  },
  mandates: {
    fields: [
      'mandateNumber',
      'mandateKind',
      'transaction',
      'reference',
      'address',
      'sellerName',
      'startDate',
      'endDate',
      'price',
      'feePct',
      'feePayer',
      'cancelReason',
    ],
    orderBy: ['coalesce(t.number, 0)', 't.id'],
    select: () =>
      sql`${mandateNumber('t')} as mandate_number, kind as mandate_kind, property_reference as reference, property_address as address`,
    flatten: ({ sellers }) => ({ sellerName: sellers.map(({ name }) => name) }),
  },
  tasks: {
    fields: ['title', 'dueAt', 'state', 'assigneeId', 'contactId', 'propertyId', 'note'],
    groups: { state: 'taskState' },
    select: () => sql`${LINKS}, ${member('assignee_id')}`,
  },
  appointments: {
    fields: [
      'start',
      'end',
      'kind',
      'title',
      'memberId',
      'contactId',
      'propertyId',
      'place',
      'note',
      'outcome',
      'interest',
      'feedback',
    ],
    groups: { kind: 'appointmentKind', outcome: 'appointmentOutcome', interest: 'appointmentInterest' },
    select: () => sql`${LINKS}, ${member('member_id')}, starts_at as start, ends_at as end`,
  },
  enquiries: {
    fields: [
      'createdAt',
      'source',
      'sourceName',
      'state',
      'name',
      'email',
      'phone',
      'contactId',
      'propertyId',
      'assigneeId',
      'message',
    ],
    groups: { source: 'enquirySource', state: 'enquiryState' },
    select: () => sql`${LINKS}, ${member('assignee_id')}`,
  },
  offers: {
    fields: [
      'createdAt',
      'propertyId',
      'contactId',
      'memberId',
      'state',
      'amount',
      'counterAmount',
      'financing',
      'expiresOn',
      'note',
    ],
    groups: { state: 'offerState', financing: 'financing' },
    select: () => sql`${LINKS}, ${member('member_id')}`,
  },
  deals: {
    fields: [
      'createdAt',
      'propertyId',
      'contactId',
      'transaction',
      'state',
      'price',
      'feePct',
      'feePayer',
      'feeAmount',
      'listingMemberId',
      'sellingMemberId',
      'sellingSharePct',
      'partnerName',
      'partnerSharePct',
      'notary',
      'preliminaryDate',
      'withdrawalDeadline',
      'loanDeadline',
      'deedDate',
      'cancelReason',
    ],
    groups: { state: 'dealState' },
    select: () => sql`${LINKS}, ${member('listing_member_id')}, ${member('selling_member_id')}, fee as fee_amount`,
  },
  ads: {
    fields: [
      'postedAt',
      'sourceName',
      'title',
      'type',
      'price',
      'surfaceM2',
      'rooms',
      'address',
      'sellerName',
      'state',
      'nextFollowUp',
      'assigneeId',
      'url',
    ],
    groups: { state: 'adState' },
    select: () => member('assignee_id'),
  },
  messages: {
    fields: ['createdAt', 'channel', 'kind', 'status', 'contactId', 'propertyId', 'address', 'subject', 'body'],
    orderBy: ['t.created_at', 't.id'],
    groups: { channel: 'channel', kind: 'messagePurpose', status: 'messageStatus' },
    select: () => sql`${LINKS}, purpose as kind`,
  },
};

/** One of the agency's lists as a stream of CSV, in the caller's language. Contacts and properties can be imported again. */
export function listCsv(ctx, name) {
  const { agency, language } = ctx;
  const { fields, groups, select, flatten, among = empty, orderBy = ['t.id'] } = LISTS[name];
  const spelling = { language, timeZone: agency.timeZone, groups };
  async function* rows() {
    const list = {
      select: sql`t.*, ${select(ctx)}`,
      from: sql`${raw(name)} t where t.agency_id = ${agency.id} ${among}`,
      orderBy,
    };
    for await (const stored of everyItem(ctx, list)) {
      const derived = flatten?.(stored) ?? {};
      yield fields.map((field) => cellOf(field, (field in derived ? derived : stored)[field], spelling));
    }
  }
  return csvStream(ctx, Object.fromEntries(fields.map((field) => [field, fieldName(field, language)])), rows());
}
