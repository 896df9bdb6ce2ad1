import { useRead } from './reads.js';

export const useToday = () => useRead('today');
