import { randomUUID } from 'node:crypto';
import { callConsentCutoff, CONSENTS, withConsentProofs } from '@linteau/core/consent.js';
import { contactAnswer, isBuyer, newContact } from '@linteau/core/contacts.js';
import { silenceCutoffs } from '@linteau/core/followUps.js';
import { contactSearchText } from '@linteau/core/search.js';
import { fold } from '@linteau/core/text.js';
import { insertAll } from '../../platform/bulk.js';
import { recordEvents } from '../../platform/events.js';
import { columnsOf, raw, sql } from '../../platform/sql.js';
import { personalFingerprints } from '../contacts/fingerprints.js';
import { getContact } from '../contacts/queries.js';
import { changeContact } from '../contacts/service.js';
import { addObjections, areListed } from '../prospecting/objections.js';
import { absorb, MOST_COMPARED } from './directory.js';
import { writeSearches } from './searches.js';

const COLUMNS = columnsOf(contactAnswer, 'c');
const STORED_FIELDS = [...Object.keys(contactAnswer.shape), 'sortName', 'searchText', 'importId'];
const ABSORBED_FIELDS = ['kind', 'email', 'phone', 'fax', 'postalAddress', 'notes', ...CONSENTS];

async function storedLookalikes({ db, agency }, people) {
  const sharing = (column, values, limit) =>
    db.all(
      sql`select ${COLUMNS} from unnest(${[...new Set(values)].filter(Boolean)}::text[]) wanted,
      lateral (select * from contacts where agency_id = ${agency.id} and ${raw(column)} = wanted limit ${limit}) c`,
      { replan: true },
    );
  const found = [];
  const counts = new Map();
  for (const field of ['email', 'phone']) {
    for (const contact of await sharing(
      field,
      people.map((person) => person[field]),
      MOST_COMPARED,
    )) {
      counts.set(contact[field], (counts.get(contact[field]) ?? 0) + 1);
      found.push(contact);
    }
  }
  const isCrowded = (key) => counts.get(key) >= MOST_COMPARED;
  const byName = people.filter(({ email, phone }) => (!email && !phone) || isCrowded(email) || isCrowded(phone));
  return found.concat(
    await sharing(
      'sort_name',
      byName.map(({ name }) => fold(name)),
      null,
    ),
  );
}

/** Makes each row's `person` the one that it stands for, who may be a contact or an earlier row's, and says if `isKnown`. */
export async function identifyPeople(ctx, rows, { directory }) {
  const people = rows.map(({ person }) => person);
  for (const stored of await storedLookalikes(ctx, people)) directory.add({ stored, ...stored });
  for (const row of rows) {
    const known = directory.find(row.person);
    if (known)
      Object.assign(row, { remarks: { ...row.remarks, ...absorb(known, row.person) }, person: known, isKnown: true });
    directory.add(row.person);
  }
}

function draftOf(person, { member, now, job, cutoffs }) {
  const { consentCallsAt } = person;
  const contact = newContact({ consentSource: 'import', ...person }, { member, now });
  if (contact.consentCalls && consentCallsAt) {
    // An import must not renew a consent that lapses.
    contact.consentCalls = consentCallsAt >= cutoffs.calls;
    contact.consentProofs.consentCalls = contact.consentCalls
      ? { at: consentCallsAt, source: 'import' }
      : { at: now, source: 'expired' };
  }
  return Object.assign(contact, {
    inactive: isBuyer(contact) && contact.lastActivityAt < cutoffs.first,
    sortName: fold(contact.name),
    searchText: contactSearchText(contact),
    importId: job.id,
  });
}

/** Counts these buyers' present silences as followed up. */
const settleSilences = (ctx, buyers) =>
  insertAll(
    ctx,
    'silences',
    buyers.map(({ id, lastActivityAt }) => ({
      contactId: id,
      agencyId: ctx.agency.id,
      since: lastActivityAt,
      step: 'last',
      followedUpOn: ctx.today,
    })),
    { skipRepeats: true },
  );

async function insertPeople(ctx, job, people) {
  const { db, agency, member, now, today } = ctx;
  const cutoffs = { ...silenceCutoffs(today, agency.timeZone), calls: callConsentCutoff(now) };
  const contacts = people.map((person) =>
    draftOf(Object.assign(person, { id: randomUUID() }), { member, now, job, cutoffs }),
  );
  if (await db.one(sql`select id from objections where agency_id = ${agency.id} limit 1`)) {
    const listed = await areListed(
      ctx,
      contacts.map((contact) => personalFingerprints(ctx, contact)),
    );
    contacts.forEach((contact, index) => (contact.doNotContact = listed[index]));
  }
  await insertAll(ctx, 'contacts', contacts, { fields: STORED_FIELDS });

  const proofs = contacts.flatMap((contact) =>
    Object.entries(contact.consentProofs).map(([consent, proof]) => ({
      agencyId: agency.id,
      contactId: contact.id,
      consent,
      given: contact[consent],
      memberId: member.id,
      ...proof,
    })),
  );
  await insertAll(ctx, 'consent_log', proofs);
  // With no date of last contact, a silence may be of any age: following all of them up in 30 days would be a mass mailing.
  await settleSilences(
    ctx,
    contacts.filter((contact, index) => contact.inactive || (isBuyer(contact) && !people[index].lastActivityAt)),
  );
  await recordEvents(
    ctx,
    'contact.imported',
    contacts.map(({ id }) => ({ contactId: id })),
  );
}

async function completeContact(ctx, person) {
  const fields = ABSORBED_FIELDS.filter((field) => person[field] !== person.stored[field]);
  if (fields.length === 0) return;
  const before = await getContact(ctx, person.id, { lock: true });
  // An agent's edit since the row was compared is kept.
  const changes = fields
    .filter((field) => before[field] === person.stored[field])
    .map((field) => [field, person[field]]);
  const after = await changeContact(
    ctx,
    before,
    withConsentProofs(before, Object.fromEntries(changes), { source: 'import', now: ctx.now }),
  );
  if (isBuyer(after) && !isBuyer(before)) await settleSilences(ctx, [after]);
  person.isChanged = true;
}

/** Adds the people who are new, and completes the others, who then wait for the release too. */
export async function writePeople(ctx, job, rows) {
  const people = [...new Set(rows.map(({ person }) => person))];
  await insertPeople(
    ctx,
    job,
    people.filter(({ stored }) => !stored),
  );
  for (const person of people) {
    if (person.stored) await completeContact(ctx, person);
    if (person.doNotContact && !person.stored?.doNotContact) await addObjections(ctx, person);
  }
  const changed = people.filter(({ isChanged }) => isChanged).map(({ id }) => id);
  if (changed.length > 0)
    await ctx.db
      .run(sql`update contacts c set import_id = ${job.id} where agency_id = ${ctx.agency.id} and id = any (${changed})
      and not exists (select from imports where id = c.import_id and released_at is null)`);
}

export const contactImporter = {
  rowsABatch: 1000,
  async judge(ctx, rows, memory) {
    await identifyPeople(ctx, rows, memory);
    for (const row of rows) row.outcome = row.isKnown ? 'merged' : 'imported';
  },
  async write(ctx, job, rows) {
    await writePeople(ctx, job, rows);
    await writeSearches(
      ctx,
      rows.filter(({ searches }) => searches.length > 0),
    );
  },
};
