import { z } from 'zod';
import { id, listQuery, pageOf } from '@linteau/core/fields.js';
import {
  IMPORT_LIMITS,
  importAnswer,
  importEdit,
  importRowAnswer,
  importRowQuery,
  importSummary,
  importUpload,
} from '@linteau/core/imports.js';
import { oldestUnreleased, releaseCheck } from './holds.js';
import { photoQueue } from './photos.js';
import { describeImport, listImports } from './queries.js';
import { listRows, rejectedRowsCsv } from './report.js';
import { forgetOldRows, scrubRows } from './retention.js';
import { importQueue } from './runner.js';
import { commitImport, discardImport, editImport, releaseImport, startImport } from './service.js';

// A preview quotes the file, so the routes that give one are `secret`: their answers are never stored.
const routes = [
  {
    method: 'POST',
    url: '/imports',
    summary: 'Takes a file, guesses its columns and starts checking its rows',
    status: 201,
    secret: true,
    limits: [{ name: 'import uploaded', by: ({ agency }) => agency.id, max: 200, minutes: 24 * 60 }],
    query: importUpload,
    upload: { megabytes: IMPORT_LIMITS.megabytes, onDisk: true },
    answer: importAnswer,
    handler: startImport,
  },
  {
    method: 'GET',
    url: '/imports',
    summary: 'Imports, newest first',
    query: listQuery(),
    answer: pageOf(importSummary),
    handler: listImports,
  },
  {
    method: 'GET',
    url: '/imports/:id',
    summary: 'An import’s preview, progress or result',
    answer: importAnswer,
    handler: (ctx) => describeImport(ctx, ctx.params.id),
  },
  {
    method: 'PATCH',
    url: '/imports/:id',
    summary: 'Says what each column holds, and checks the rows again',
    secret: true,
    body: importEdit,
    answer: importAnswer,
    handler: editImport,
  },
  {
    method: 'DELETE',
    url: '/imports/:id',
    summary: 'Discards an import that has added nothing',
    answer: z.object({ id }),
    handler: discardImport,
  },
  {
    method: 'POST',
    url: '/imports/:id/commit',
    summary: 'Starts importing, in the background',
    answer: importAnswer,
    handler: commitImport,
  },
  {
    method: 'POST',
    url: '/imports/:id/release',
    summary: 'Lets the imported records send and publish',
    answer: importAnswer,
    handler: releaseImport,
  },
  {
    method: 'GET',
    url: '/imports/:id/rows',
    summary: 'The rows that are rejected, merged, or imported with a remark',
    query: importRowQuery,
    answer: pageOf(importRowAnswer),
    handler: listRows,
  },
  {
    method: 'GET',
    url: '/imports/:id/rejected.csv',
    summary: 'The rejected rows, with their line and reason',
    produces: 'text/csv',
    handler: rejectedRowsCsv,
  },
];

export default {
  routes: routes.map((route) => ({ ...route, access: 'manager' })),
  queues: [importQueue, photoQueue],
  daily: [forgetOldRows],
  sendChecks: [releaseCheck],
  today: [{ fields: { unreleasedImportId: id.optional() }, read: oldestUnreleased }],
  erasure: [scrubRows],
};
