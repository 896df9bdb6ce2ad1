import { say } from '@linteau/core/language.js';
import { messageAnswer } from '@linteau/core/messages.js';
import { reasonText } from '@linteau/core/messaging/reasons.js';
import { smsParts } from '@linteau/core/messaging/sms.js';
import { found } from '@linteau/core/refusal.js';
import { insertAll, stamped } from '../../platform/bulk.js';
import { readPage } from '../../platform/paging.js';
import { assignmentsOf, columnsOf, filtersOf, sql, when } from '../../platform/sql.js';

const COLUMNS = sql`${columnsOf(messageAnswer, 'g', { except: ['name', 'parts', 'holdText', 'errorCode'] })}, g.error_detail,
  coalesce((select name from contacts where id = g.contact_id), g.addressee_name) as name`;

/** Why a message is blocked, waits or failed, in the caller's language. */
export function wordReason({ offered, language }, stop, channel) {
  const check = offered('sendChecks').find(({ reason }) => reason === stop.reason);
  return check ? say(check.words, language) : reasonText(stop, channel, language);
}

export const partsOf = ({ channel, body }) => (channel === 'sms' && body ? smsParts(body) : null);

function toAnswer(ctx, message) {
  const { channel, holdReason, error, errorDetail } = message;
  return Object.assign(message, {
    error: error && wordReason(ctx, { reason: error, detail: errorDetail }, channel),
    errorCode: error,
    errorDetail: undefined,
    holdText: holdReason && wordReason(ctx, { reason: holdReason }, channel),
    parts: partsOf(message),
  });
}

export async function listMessages(ctx) {
  const { limit, cursor, ...filters } = ctx.query;
  const { items, nextCursor } = await readPage(ctx, {
    select: COLUMNS,
    from: sql`messages g where agency_id = ${ctx.agency.id} ${filtersOf('g', filters)}`,
    orderBy: ['g.created_at', 'g.id'],
    descending: true,
    // The rarer values have indexes of their own.
    replan: Boolean(filters.status ?? filters.channel ?? filters.purpose),
  });
  return { items: items.map((message) => toAnswer(ctx, message)), nextCursor };
}

/** Messages as they are stored, in the order of `ids`. */
export const findMessages = ({ db, agency }, ids, { lock = false } = {}) =>
  db.all(sql`select ${COLUMNS} from unnest(${ids}::uuid[]) with ordinality wanted (id, rank)
    join messages g on g.id = wanted.id and g.agency_id = ${agency.id} order by wanted.rank ${when(lock, sql`for no key update of g`)}`);

export const readMessages = async (ctx, ids) => (await findMessages(ctx, ids)).map((message) => toAnswer(ctx, message));
export const getMessage = async (ctx, id) => found((await readMessages(ctx, [id]))[0]);

export const lockMessage = ({ db, agency }, id) =>
  db.one(
    sql`select ${COLUMNS}, g.source_ref from messages g where agency_id = ${agency.id} and id = ${id} for no key update`,
  );

export const writeMessage = ({ db, agency }, id, changes) =>
  db.run(sql`update messages set ${assignmentsOf(changes)} where agency_id = ${agency.id} and id = ${id}`);

const INSERTED = [
  'id',
  'agencyId',
  'contactId',
  'addresseeName',
  'propertyId',
  'memberId',
  'templateId',
  'sourceRef',
  'channel',
  'purpose',
  'status',
  'holdReason',
  'error',
  'errorDetail',
  'address',
  'subject',
  'body',
  'dueAt',
  'createdAt',
];

/** A message whose `sourceRef` was used before is left out. */
export const insertMessages = (ctx, messages) =>
  insertAll(ctx, 'messages', stamped(ctx, messages), { fields: INSERTED, skipRepeats: true });
