import { TASK_HOUR } from '@linteau/core/agenda/tasks.js';
import { instantAt } from '@linteau/core/dates.js';
import { say } from '@linteau/core/language.js';
import { closeTask, ensureTask } from '../tasks/automatic.js';

const TITLES = {
  preliminaryDate: ['{{reference}}: sign the preliminary contract', '{{reference}} : signer l’avant-contrat'],
  withdrawalDeadline: ['{{reference}}: the withdrawal period ends', '{{reference}} : fin du délai de rétractation'],
  loanDeadline: ['{{reference}}: check that the loan is granted', '{{reference}} : vérifier l’obtention du prêt'],
  deedDate: ['{{reference}}: final signing', '{{reference}} : signature définitive'],
};

/** Each date has a task, which moves with it and closes with the deal. */
export async function followDates(ctx, deal, changes, { reference }) {
  for (const [step, title] of Object.entries(TITLES)) {
    const sourceRef = `deals:${deal.id}:${step}`;
    if (deal.state !== 'open' || changes[step] === null)
      await closeTask(ctx, sourceRef, deal.state === 'completed' ? 'done' : 'cancelled');
    else if (changes[step]) {
      const { ownerMemberId: assigneeId, contactId, propertyId } = deal;
      const dueAt = instantAt(deal[step], TASK_HOUR, ctx.agency.timeZone);
      await ensureTask(
        ctx,
        { sourceRef, title: say(title, ctx.agency.language, { reference }), dueAt, assigneeId, contactId, propertyId },
        { reopen: true },
      );
    }
  }
}
