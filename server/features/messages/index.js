import { approveFirstAgency, approvalCommands } from './approval.js';
import { channelRoutes } from './channels/routes.js';
import { openChannel } from './channels/store.js';
import { deliveryQueue } from './delivery.js';
import { letterRoutes, lettersToday } from './letters.js';
import { messageRoutes } from './routes.js';
import { smsInboundRoutes } from './smsInbound.js';
import { addBuiltInTemplates, templateRoutes } from './templates.js';
import { unsubscribeRoutes } from './unsubscribe.js';

export default {
  routes: [
    ...messageRoutes,
    ...letterRoutes,
    ...templateRoutes,
    ...channelRoutes,
    ...smsInboundRoutes,
    ...unsubscribeRoutes,
  ],
  queues: [deliveryQueue],
  today: [lettersToday],
  newAgency: [addBuiltInTemplates, approveFirstAgency],
  commands: approvalCommands,
  smsGateway: [(ctx) => openChannel(ctx, 'sms')],
};
