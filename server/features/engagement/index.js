import { touches } from '../../platform/events.js';
import { reviewAlerts } from './alerts/planning.js';
import { alertSender } from './alerts/sending.js';

export default {
  reactions: [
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
  daily: [(ctx) => reviewAlerts(ctx, {})],
  messagePurposes: [alertSender],
};
