import { adsToday } from './ads/queries.js';
import { adRoutes } from './ads/routes.js';
import { handOverAds } from './ads/service.js';
import { feedQueue } from './feeds/pulling.js';
import { feedRoutes } from './feeds/routes.js';
import { objectionRoutes } from './objectionRoutes.js';
import { objectionCheck } from './objections.js';

export default {
  routes: [...adRoutes, ...feedRoutes, ...objectionRoutes],
  queues: [feedQueue],
  today: [adsToday],
  handover: [handOverAds],
  sendChecks: [objectionCheck],
};
