import { touches } from '../../platform/events.js';
import { alertAnswerRoutes } from './alerts/answers.js';
import { reviewAlerts } from './alerts/planning.js';
import { alertSender } from './alerts/sending.js';
import { closeFollowUpTask, followUpSender, followUpSilentBuyers } from './followUps.js';
import { reportRoutes } from './reports/routes.js';
import { sendDueReports } from './reports/schedule.js';
import { reportSender } from './reports/sending.js';

export default {
  routes: [...alertAnswerRoutes, ...reportRoutes],
  reactions: [
    {
      name: 'closeFollowUpTask',
      on: ['call.logged', 'reply.logged', 'appointment.booked'],
      when: ({ contactId }) => contactId !== null,
      run: closeFollowUpTask,
    },
    { name: 'alertMatches', on: ['matches.recomputed'], run: (ctx, { data }) => reviewAlerts(ctx, data) },
    {
      name: 'dropAnsweredAlert',
      on: ['match.answered'],
      run: (ctx, { contactId }) => reviewAlerts(ctx, { contactId }),
    },
    {
      name: 'alertBuyer',
      on: ['contact.changed'],
      when: touches('email', 'consentEmail'),
      run: (ctx, { contactId }) => reviewAlerts(ctx, { contactId }),
    },
  ],
  daily: [followUpSilentBuyers, sendDueReports, (ctx) => reviewAlerts(ctx, {})],
  messagePurposes: [alertSender, followUpSender, reportSender],
};
