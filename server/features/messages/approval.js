import { id } from '@linteau/core/fields.js';
import { inAgency } from '../../platform/context.js';
import { SetupError } from '../../platform/settings.js';
import { sql } from '../../platform/sql.js';
import { SHARED_QUOTA } from './quota.js';
import { releaseHeld } from './stops.js';

export const approveFirstAgency = ({ db, agency }) =>
  db.run(
    sql`update agencies set mail_approved = true where id = ${agency.id} and not exists (select from agencies where id <> ${agency.id})`,
  );

const setApproval =
  (approved) =>
  async (services, [agencyId], print) => {
    const agency =
      id.safeParse(agencyId).success &&
      (await services.db.one(
        sql`update agencies set mail_approved = ${approved} where id = ${agencyId} returning name`,
      ));
    if (!agency) throw new SetupError(`No agency has the id ${agencyId}: "npm run admin -- agencies" lists them.`);
    if (approved) await inAgency(services, agencyId, (ctx) => releaseHeld(ctx, 'quota'));
    print(
      approved
        ? `${agency.name} may send ${services.settings.mailDailyQuota} e-mails a day.`
        : `${agency.name} now shares ${SHARED_QUOTA} e-mails a day with the other unapproved agencies.`,
    );
  };

async function listAgencies({ db }, operands, print) {
  const agencies = await db.all(sql`select a.id, a.name, a.mail_approved,
    (select u.email from members m join users u on u.id = m.user_id where m.agency_id = a.id and m.active and m.role = 'manager' order by m.created_at limit 1)
    from agencies a order by a.created_at`);
  for (const { id: agencyId, name, mailApproved, email } of agencies)
    print(`${agencyId}  ${mailApproved ? 'approved  ' : 'unapproved'}  ${name} <${email}>`);
}

export const approvalCommands = [
  { name: 'agencies', operands: [], summary: 'Lists the agencies, and whether each is approved', run: listAgencies },
  {
    name: 'approve-agency',
    operands: ['ID'],
    summary: 'Gives an agency an e-mail quota of its own',
    run: setApproval(true),
  },
  {
    name: 'unapprove-agency',
    operands: ['ID'],
    summary: 'Puts an agency back on the shared e-mail quota',
    run: setApproval(false),
  },
];
