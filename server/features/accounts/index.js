import { agencyRoutes } from './agencyRoutes.js';
import { authRoutes } from './authRoutes.js';
import { accountMailQueue } from './mailQueue.js';

export default { routes: [...authRoutes, ...agencyRoutes], queues: [accountMailQueue] };
