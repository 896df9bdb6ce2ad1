import { reassignRecords } from '../accounts/members.js';
import { sql } from '../../platform/sql.js';
import { historyRoute } from './history.js';
import { mandateRoutes } from './mandates/routes.js';
import { followMandateDates } from './mandates/service.js';
import { photoRoutes } from './photos/routes.js';
import { propertyRoutes } from './properties/routes.js';
import { registerRoutes } from './register/routes.js';
import { verifyRegister } from './register/verify.js';

export default {
  routes: [...propertyRoutes, ...mandateRoutes, ...registerRoutes, ...photoRoutes, historyRoute],
  daily: [followMandateDates],
  handover: [reassignRecords('properties', 'property', sql`status <> 'sold'`)],
  commands: [verifyRegister],
};
