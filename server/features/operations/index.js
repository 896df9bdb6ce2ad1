import { backup } from './backup.js';
import { mailRecoveryQueue } from './mailRecovery.js';
import { pruningQueue } from './pruning.js';
import { release, restore } from './restore.js';
import { serviceHealthRoute } from './serviceHealth.js';

export default {
  routes: [serviceHealthRoute],
  queues: [pruningQueue, mailRecoveryQueue],
  commands: [backup, restore, release],
};
