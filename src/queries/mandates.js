import { useList, useRead, useRecord } from './reads.js';

export const useRegister = () => useRead('register');

export const useMandates = (filters) => useList('mandates', filters);
export const useRegisterLines = (mandateId) => useList('register-lines', { mandateId });
export const useMandate = (id) => useRecord('mandates', id);
