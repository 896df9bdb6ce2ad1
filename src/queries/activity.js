import { useList, useRead } from './reads.js';

export const useActivity = (period) => useRead('activity', period);

export const useCountedRecords = ({ figure, period, agents }) =>
  useList('activity/records', { figure, ...period, memberIds: agents.join() || undefined });
