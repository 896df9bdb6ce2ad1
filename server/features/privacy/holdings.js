import { raw, sql } from '../../platform/sql.js';

/** The ids of the letters that were written from these ads. */
export const lettersOfAds = (adIds) =>
  sql`array(select (jsonb_path_query(log, '$[*].changes.messageId') #>> '{}')::uuid from ads where id = any (${adIds}))`;

/**
 * Every table with a `contact_id`. A merge moves its rows, an export gives the `shown` columns, and an erasure deletes
 * the rows unless they `stay`, less their `blanked` columns. `also` finds rows that are the person's without the link.
 */
export const HOLDINGS = [
  { table: 'consent_log', as: 'consents', shown: 'consent, given, source, at', stay: 'true' },
  {
    table: 'criteria',
    as: 'searches',
    shown:
      'transaction, types, min_price, max_price, min_surface, min_rooms, areas, center, center_label, radius_km, created_at',
  },
  {
    table: 'properties',
    as: 'ownProperties',
    shown: 'reference, address, created_at',
    stay: 'true',
    blanked: ['contact_id'],
  },
  { table: 'matches', shown: 'property_id, score, state, created_at' },
  { table: 'shared_matches', as: 'sharedMatches', shown: 'property_id, score, state, created_at' },
  { table: 'silences', shown: 'since, step, followed_up_on' },
  {
    table: 'viewing_requests',
    as: 'viewingRequests',
    shown: 'listing, start, note, state, reply, created_at',
    stay: 'true',
    blanked: ['contact_id', 'note', 'reply'],
  },
  {
    table: 'tasks',
    shown: 'title, note, state, due_at, history, created_at',
    also: ({ taskRefs }) => sql`source_ref = any (${taskRefs})`,
  },
  {
    table: 'appointments',
    shown: 'kind, property_id, title, place, note, outcome, interest, feedback, ends_at, starts_at',
    stay: 'true',
    blanked: ['contact_id', 'title', 'place', 'note', 'feedback'],
  },
  {
    table: 'messages',
    shown: 'channel, purpose, status, address, subject, body, sent_at, created_at',
    also: ({ adIds }) => sql`id = any (${lettersOfAds(adIds)})`,
  },
  {
    table: 'enquiries',
    shown: 'source, source_name, property_id, name, email, phone, message, created_at',
    also: ({ unsortedIds }) => sql`id = any (${unsortedIds})`,
    stay: 'contact_id is not null',
    blanked: ['name', 'email', 'phone', 'message'],
  },
  {
    table: 'offers',
    shown: 'property_id, state, amount, counter_amount, financing, expires_on, note, created_at',
    stay: 'exists (select from deals where offer_id = offers.id)',
    blanked: ['financing', 'note'],
  },
  {
    table: 'deals',
    shown: 'property_id, state, price, fee, fee_payer, notary, preliminary_date, deed_date, cancel_reason, created_at',
    stay: 'true',
    blanked: ['cancel_reason'],
  },
  {
    table: 'events',
    as: 'history',
    shown: 'kind, property_id, data, at',
    also: ({ adIds }) => sql`subject_id = any (${adIds})`,
  },
  // After messages, which are found through an ad's log.
  {
    table: 'ads',
    as: 'privateAds',
    shown: 'source_name, title, description, price, address, phone, seller_name, url, state, log, posted_at',
    also: ({ adIds }) => sql`id = any (${adIds})`,
  },
];

/** The condition that a row of this holding is the person's. */
export const isTheirs = ({ agency }, { also }, person) =>
  sql`agency_id = ${agency.id} and (contact_id = any (${person.ids}) or ${also?.(person) ?? raw('false')})`;
