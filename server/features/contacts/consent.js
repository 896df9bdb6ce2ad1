import { callConsentCutoff, CONSENTS } from '@linteau/core/consent.js';
import { sql, valuesOf } from '../../platform/sql.js';

/** Keeps the proof of each consent that was given or withdrawn, apart from the contact, which may be erased. */
export async function logConsents({ db, agency, member }, before, contact) {
  for (const consent of CONSENTS.filter((name) => contact[name] !== Boolean(before[name]))) {
    const proof = {
      agencyId: agency.id,
      contactId: contact.id,
      consent,
      given: contact[consent],
      memberId: member?.id,
      ...contact.consentProofs[consent],
    };
    await db.run(sql`insert into consent_log ${valuesOf(proof)}`);
  }
}

export const lapsedCallConsents = ({ db, agency, now }) =>
  db.all(
    sql`select id from contacts where agency_id = ${agency.id} and consent_calls and consent_proofs #>> '{consentCalls,at}' < ${callConsentCutoff(now)}`,
  );
