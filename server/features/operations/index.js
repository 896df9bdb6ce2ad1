import { backup } from './backup.js';
import { mailRecoveryQueue } from './mailRecovery.js';
import { pruningQueue } from './pruning.js';
import { release, restore } from './restore.js';

export default { queues: [pruningQueue, mailRecoveryQueue], commands: [backup, restore, release] };
