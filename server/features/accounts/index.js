import { agencyRoutes } from './agencyRoutes.js';
import { authRoutes } from './authRoutes.js';
import { accountQueues } from './mailQueue.js';
import { teamRoutes } from './teamRoutes.js';

export default { routes: [...authRoutes, ...agencyRoutes, ...teamRoutes], queues: accountQueues };
