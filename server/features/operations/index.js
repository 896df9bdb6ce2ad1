import { backup } from './backup.js';
import { pruningQueue } from './pruning.js';
import { release, restore } from './restore.js';

export default { queues: [pruningQueue], commands: [backup, restore, release] };
