import { pageOf } from '@linteau/core/fields.js';
import { lastNumberInput, registerAnswer, registerLineAnswer, registerLineQuery } from '@linteau/core/register.js';
import { registerCsv, registerPdf } from './exports.js';
import { confirmLastNumber, readRegister } from './holds.js';
import { listLines } from './lines.js';

const PRINTINGS = { name: 'register printed', by: ({ agency }) => agency.id, max: 30, minutes: 60 };

export const registerRoutes = [
  {
    method: 'GET',
    url: '/register',
    summary: 'The last number given out, and what a restore has left to do',
    answer: registerAnswer,
    handler: readRegister,
  },
  {
    method: 'POST',
    url: '/register/confirm',
    summary: 'Reopens the register after a restore',
    access: 'manager',
    body: lastNumberInput,
    answer: registerAnswer,
    handler: confirmLastNumber,
  },
  {
    method: 'GET',
    url: '/register-lines',
    summary: 'Entries, amendments and cancellations, in the order made',
    query: registerLineQuery,
    answer: pageOf(registerLineAnswer),
    handler: listLines,
  },
  {
    method: 'GET',
    url: '/register.pdf',
    summary: 'The whole register, paginated',
    limits: [PRINTINGS],
    produces: 'application/pdf',
    handler: registerPdf,
  },
  {
    method: 'GET',
    url: '/register.csv',
    summary: 'The whole register, for a spreadsheet',
    produces: 'text/csv',
    handler: registerCsv,
  },
];
