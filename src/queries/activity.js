import { useRead } from './reads.js';

export const useActivity = (period) => useRead('activity', period);
