import pg from 'pg';
import { invalid, Refusal } from '@linteau/core/refusal.js';
import { fieldOf } from '../sql.js';
import { jsonAnswer, sendAnswer } from './answers.js';
import { languageOf } from './input.js';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DATA_EXCEPTION_CLASS = '22';

function refusalOfDatabase({ code, constraint }) {
  if (code === UNIQUE_VIOLATION) return new Refusal('already_exists');
  if (code.startsWith(DATA_EXCEPTION_CLASS)) return new Refusal('invalid_input');
  // Foreign keys include the agency, so this is also how a link to another agency's record is turned down.
  const column = code === FOREIGN_KEY_VIOLATION && /_agency_id_(\w+)_fkey$/.exec(constraint)?.[1];
  return column ? invalid({ [fieldOf(column)]: 'unknown_record' }) : null;
}

function refusalOf(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof pg.DatabaseError) return refusalOfDatabase(error);
  if (error.statusCode === 413) return new Refusal('too_large', { params: { megabytes: 1 } });
  if (error.statusCode === 415) return new Refusal('unsupported_type');
  return error.statusCode < 500 ? new Refusal('unreadable_request') : null;
}

export function answerError(err, request, reply) {
  const refusal = refusalOf(err) ?? new Refusal('server_error');
  const facts = { method: request.method, route: request.routeOptions?.url, code: refusal.code };
  if (refusal.status === 500) request.log.error({ ...facts, err }, 'request failed');
  else request.log.info(err === refusal ? facts : { ...facts, cause: err.code }, 'request refused');

  if (refusal.code === 'too_many_attempts') reply.header('retry-after', refusal.params.minutes * 60);
  return sendAnswer(reply, jsonAnswer(JSON.stringify(refusal.describe(languageOf(request))), refusal.status));
}
