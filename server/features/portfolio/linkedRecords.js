import { linkedContact, linkedProperty, linkedRecords } from '@linteau/core/agenda/links.js';
import { columnsOf, objectOf, raw, sql } from '../../platform/sql.js';

/** The select list of a task or an appointment, with the contact and the property that it is about. */
export const columnsWithLinks = (answer, alias, { except = [] } = {}) => sql`
  ${columnsOf(answer, alias, { except: [...except, ...Object.keys(linkedRecords)] })},
  (select ${objectOf(linkedContact, 'c')} from contacts c where c.id = ${raw(alias)}.contact_id) as contact,
  (select ${objectOf(linkedProperty, 'p')} from properties p where p.id = ${raw(alias)}.property_id) as property`;
