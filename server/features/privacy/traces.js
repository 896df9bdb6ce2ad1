import { isDeepStrictEqual } from 'node:util';
import { changedFields } from '@linteau/core/edits.js';
import { say } from '@linteau/core/language.js';
import { mentionsOf } from '@linteau/core/privacy/mentions.js';
import { ERASED_ANSWER } from '../../platform/http/write.js';
import { assignmentsOf, raw, sql } from '../../platform/sql.js';
import { getProperty } from '../portfolio/properties/queries.js';
import { changeProperty } from '../portfolio/properties/service.js';

// What is left of a person in records that are not theirs.

const MARK = ['[erased]', '[effacé]'];

const AD_TEXTS = ['properties', 'title, description, title_en, description_en'];

/** Where people write freely: a table, its columns, and the rows worth reading. */
const FREE_TEXT = [
  ['contacts', 'notes', sql`notes is not null`],
  ['tasks', 'title, note, history, source_values'],
  ['appointments', 'title, place, note, feedback'],
  ['messages', 'addressee_name, subject, body', sql`purpose <> 'followUp'`],
  ['listing_versions', 'content'],
  ['seller_reports', 'feedback'],
  ['viewing_requests', 'note, reply'],
  ['enquiries', 'message'],
  ['offers', 'note'],
  ['deals', 'cancel_reason'],
  ['ads', 'description, log, feed_values'],
  ['events', 'data', sql`data <> '{}'`],
];

/** What they said after a viewing was copied into the seller's reports, and into the messages that carried them. */
export async function eraseFeedback({ db, agency }, { ids }) {
  const mark = say(MARK, agency.language);
  const quoted = await db.all(sql`select distinct r.id, r.property_id, said.text
    from appointments a join seller_reports r on r.property_id = a.property_id, jsonb_to_recordset(r.feedback) as said (date date, text text)
    where a.contact_id = any (${ids}) and said.text <> ${mark} and (said.text = a.feedback
      or said.date = (a.starts_at at time zone ${agency.timeZone})::date
        and not exists (select from appointments where property_id = a.property_id and feedback = said.text))`);
  for (const { id, propertyId, text } of quoted) {
    await db.run(sql`update seller_reports set feedback = (
      select jsonb_agg(case when said ->> 'text' = ${text} then said || ${{ text: mark }} else said end order by rank)
      from jsonb_array_elements(feedback) with ordinality entries (said, rank)) where id = ${id}`);
    await db.run(sql`update messages set body = replace(replace(body, ${text}, ${mark}), ${text.replace(/\s+/g, ' ')}, ${mark})
      where property_id = ${propertyId} and purpose = 'sellerReport'`);
  }
  const carriers = await db.all(
    sql`select id from messages where purpose = 'sellerReport' and property_id = any (${quoted.map(({ propertyId }) => propertyId)})`,
  );
  return [...quoted, ...carriers].map(({ id }) => id);
}

/** The row of a stored answer stays, so that a replay of its request cannot bring the person back. */
export const eraseAnswers = ({ db }, { agencyIds, recordIds }) =>
  db.run(
    sql`update request_answers set answer = ${ERASED_ANSWER} where agency_id = any (${agencyIds})
      and exists (select from unnest(string_to_array(answer, '"')) part where part = any (${recordIds}::text[]))`,
    { replan: true },
  );

export async function eraseMentions(ctx, { details }) {
  const { db, agency } = ctx;
  const mentions = mentionsOf(details);
  if (!mentions) return;
  const redact = (value) => mentions.redact(value, say(MARK, agency.language));
  const rowsMentioning = (table, columns, worthReading = sql`true`) =>
    db.all(sql`select id, ${raw(columns)} from ${raw(table)}
      where agency_id = ${agency.id} and ${worthReading} and concat_ws(' ', ${raw(columns)}) ~* ${mentions.roughly} for no key update`);

  // As an edit, so that portals and partners get it too. Its line in History is then redacted with the rest.
  for (const { id, ...texts } of await rowsMentioning(...AD_TEXTS))
    await changeProperty(ctx, await getProperty(ctx, id), changedFields(texts, redact(texts)));

  for (const [table, ...where] of FREE_TEXT) {
    for (const { id, ...texts } of await rowsMentioning(table, ...where)) {
      const changes = Object.entries(redact(texts))
        .filter(([field, value]) => !isDeepStrictEqual(value, texts[field]))
        .map(([field, value]) => [field, typeof value === 'string' ? value : JSON.stringify(value)]);
      if (changes.length > 0)
        await db.run(sql`update ${raw(table)} set ${assignmentsOf(Object.fromEntries(changes))} where id = ${id}`);
    }
  }

  const answers = await db.all(
    sql`select key, answer from request_answers where agency_id = ${agency.id} and answer ~* ${mentions.roughly}`,
  );
  for (const { key, answer } of answers)
    await db.run(
      sql`update request_answers set answer = ${JSON.stringify(redact(JSON.parse(answer)))} where key = ${key}`,
    );
}
