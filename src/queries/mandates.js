import { useList, useRecord } from './reads.js';

export const useMandates = (filters) => useList('mandates', filters);
export const useRegisterLines = (mandateId) => useList('register-lines', { mandateId });
export const useMandate = (id) => useRecord('mandates', id);
