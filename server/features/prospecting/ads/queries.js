import { z } from 'zod';
import { adAnswer, ATTEMPT_CHANNELS } from '@linteau/core/prospecting/ads.js';
import { adSearchText, lastDayOnToday } from '@linteau/core/prospecting/followUp.js';
import { found } from '@linteau/core/refusal.js';
import { contactSearchWords } from '@linteau/core/search.js';
import { insertAll, stamped } from '../../../platform/bulk.js';
import { answerPage } from '../../../platform/paging.js';
import {
  answerColumnsOf,
  assignmentsOf,
  columnsOf,
  containsWords,
  countUpTo100,
  filtersOf,
  raw,
  sql,
  when,
} from '../../../platform/sql.js';
import { fingerprintOf } from '../../contacts/fingerprints.js';

const SHOWN_ON_TODAY = raw('20');

const OBJECTION = sql`(select min(o.kind) from objections o
  where o.agency_id = a.agency_id and o.fingerprint = any (array[a.phone_fingerprint, a.address_fingerprint])) as objection`;
const ATTEMPT_TIMES = raw(`'$[*] ? (${ATTEMPT_CHANNELS.map((channel) => `@.event == "${channel}"`).join(' || ')}).at'`);
const SAME_NUMBER = sql`(select coalesce(json_agg(other), '[]') from (
  select ${answerColumnsOf(adAnswer.shape.sameNumber.element, 's', { except: ['attempts'] })}, jsonb_path_query_array(s.log, ${ATTEMPT_TIMES}) as attempts
  from ads s where s.agency_id = a.agency_id and s.phone = a.phone and s.id <> a.id and s.log <> '[]'
    and (s.consent_proofs <> '{}' or jsonb_path_exists(s.log, ${ATTEMPT_TIMES}))) other) as "sameNumber"`;
const selectList = (columns) =>
  sql`${columns(adAnswer, 'a', { except: ['objection', 'sameNumber'] })}, ${OBJECTION}, ${SAME_NUMBER}`;
export const AD_COLUMNS = selectList(columnsOf);
const ANSWER = selectList(answerColumnsOf);

const derivedColumns = (ctx, ad) => ({
  searchText: adSearchText(ad),
  phoneFingerprint: fingerprintOf(ctx, 'phone', ad.phone),
  addressFingerprint: fingerprintOf(ctx, 'postalAddress', ad.address),
});

export async function getAd({ db, agency }, id, { lock = false } = {}) {
  return found(
    await db.one(
      sql`select ${AD_COLUMNS} from ads a where agency_id = ${agency.id} and id = ${id} ${when(lock, sql`for no key update`)}`,
    ),
  );
}

export function listAds(ctx) {
  const { state, assigneeId, mine, type, sourceName, externalId, priceDropped, hasTwin, q } = ctx.query;
  return answerPage(ctx, {
    select: ANSWER,
    from: sql`ads a where a.agency_id = ${ctx.agency.id}
      ${filtersOf('a', { state, assigneeId: mine ? ctx.member.id : assigneeId, type, sourceName, externalId, hasTwin })}
      ${when(priceDropped !== undefined, sql`and (a.previous_price is not null) = ${priceDropped}`)}
      ${containsWords('a.search_text', q && contactSearchWords(q))}`,
    orderBy: ['a.posted_at', 'a.id'],
    descending: true,
    replan: Boolean(q),
  });
}

export function insertAds(ctx, ads) {
  const rows = ads.map(({ objection, sameNumber, ...ad }) => Object.assign(ad, derivedColumns(ctx, ad)));
  return insertAll(ctx, 'ads', stamped(ctx, rows));
}

export function writeAd(ctx, before, { log, ...changes }) {
  const values = { ...changes, ...derivedColumns(ctx, { ...before, ...changes }), log: log && JSON.stringify(log) };
  return ctx.db.one(
    sql`update ads a set ${assignmentsOf(values)} where agency_id = ${ctx.agency.id} and id = ${before.id} returning ${AD_COLUMNS}`,
  );
}

export const adsToday = {
  fields: { ads: z.array(adAnswer), newAdCount: z.int() },
  read: ({ db, agency, member, today }) =>
    db.one(sql`select ${countUpTo100(sql`ads where agency_id = ${agency.id} and state = 'new'`)} as new_ad_count,
      (select coalesce(json_agg(due), '[]') from (
        select ${ANSWER} from ads a where agency_id = ${agency.id} and assignee_id = ${member.id} and next_follow_up <= ${lastDayOnToday(today)}
        order by a.next_follow_up, a.id limit ${SHOWN_ON_TODAY}) due) as ads`),
};
