import { contactAnswer } from '@linteau/core/contacts.js';
import { columnsOf, sql } from '../../platform/sql.js';

/** What drafting needs of a contact, aliased `c`. */
export const RECIPIENT_COLUMNS = columnsOf(contactAnswer, 'c', {
  except: ['notes', 'consentProofs', 'createdAt', 'updatedAt'],
});

export const findRecipients = ({ db, agency }, ids) =>
  db.all(sql`select ${RECIPIENT_COLUMNS} from unnest(${ids}::uuid[]) with ordinality wanted (id, rank)
    join contacts c on c.id = wanted.id and c.agency_id = ${agency.id} and c.retired_at is null order by wanted.rank`);
