import { z } from 'zod';
import { instant } from '@linteau/core/fields.js';
import { listExportQuery } from '@linteau/core/imports.js';
import { download } from '../../platform/downloads.js';
import { agencyArchive } from './archive.js';
import { createArchiveLink, followArchiveLink } from './links.js';
import { listCsv } from './lists.js';

const ARCHIVES = { name: 'agency exported', by: ({ agency }) => agency.id, max: 20, minutes: 60 };

export default {
  routes: [
    {
      method: 'GET',
      url: '/exports/list.csv',
      summary: 'One whole list, for a spreadsheet',
      access: 'manager',
      query: listExportQuery,
      produces: 'text/csv',
      handler: (ctx) => download(`${ctx.query.list}.csv`, 'text/csv; charset=utf-8', listCsv(ctx, ctx.query.list)),
    },
    {
      method: 'GET',
      url: '/exports/agency.zip',
      summary: 'All of the agency’s records and photos',
      access: 'manager',
      limits: [ARCHIVES],
      produces: 'application/zip',
      handler: agencyArchive,
    },
    {
      method: 'POST',
      url: '/export-links',
      summary: 'Makes a link to the same archive, which works once, for five minutes',
      status: 201,
      access: 'manager',
      secret: true,
      limits: [ARCHIVES],
      answer: z.object({ url: z.string(), expiresAt: instant }),
      handler: createArchiveLink,
    },
    {
      method: 'GET',
      url: '/export-links/:token',
      summary: 'The archive that a link leads to',
      access: 'public',
      params: { token: z.string().max(100) },
      produces: 'application/zip',
      handler: followArchiveLink,
    },
  ],
};
