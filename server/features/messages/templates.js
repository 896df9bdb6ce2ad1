import { z } from 'zod';
import { id, pageOf } from '@linteau/core/fields.js';
import { BUILT_IN_TEMPLATES, isAutomatic, pickBuiltIn } from '@linteau/core/messaging/builtInTemplates.js';
import {
  editTemplate,
  newTemplate,
  templateAnswer,
  templateEdit,
  templateInput,
  templateQuery,
} from '@linteau/core/messaging/templates.js';
import { found, Refusal } from '@linteau/core/refusal.js';
import { insertAll, stamped } from '../../platform/bulk.js';
import { readPage } from '../../platform/paging.js';
import { assignmentsOf, columnsOf, filtersOf, sql, valuesOf, when } from '../../platform/sql.js';

const COLUMNS = columnsOf(templateAnswer, 't');

export const findTemplate = ({ db, agency }, templateId, { lock = false } = {}) =>
  db.one(
    sql`select ${COLUMNS} from templates t where agency_id = ${agency.id} and id = ${templateId} ${when(lock, sql`for no key update`)}`,
  );

export const addBuiltInTemplates = (ctx) =>
  insertAll(ctx, 'templates', stamped(ctx, BUILT_IN_TEMPLATES), {
    fields: Object.keys(templateAnswer.omit({ id: true }).shape),
  });

/** Gives a function from `{builtIn, channel}` to the agency's wording of it, or to ours if the agency has none. */
export async function builtInPicker({ db, agency: { id: agencyId, language } }) {
  const own = await db.all(
    sql`select ${COLUMNS} from templates t where agency_id = ${agencyId} and built_in is not null and language = ${language}`,
  );
  const templates = [...own, ...BUILT_IN_TEMPLATES];
  return ({ builtIn, channel }) => pickBuiltIn(templates, { builtIn, channel, language });
}

function listTemplates(ctx) {
  const { channel, language } = ctx.query;
  return readPage(ctx, {
    select: COLUMNS,
    from: sql`templates t where agency_id = ${ctx.agency.id} ${filtersOf('t', { channel, language })}`,
    orderBy: ['t.name', 't.channel', 't.id'],
  });
}

function createTemplate(ctx) {
  const template = newTemplate({ language: ctx.agency.language, ...ctx.body }, ctx);
  return ctx.db.one(sql`insert into templates as t ${valuesOf(template)} returning ${COLUMNS}`);
}

async function updateTemplate(ctx) {
  const template = found(await findTemplate(ctx, ctx.params.id, { lock: true }));
  const changes = editTemplate(template, ctx.body);
  if (Object.keys(changes).length > 0)
    await ctx.db.run(
      sql`update templates set ${assignmentsOf(changes)} where agency_id = ${ctx.agency.id} and id = ${template.id}`,
    );
  return { ...template, ...changes };
}

async function removeTemplate(ctx) {
  const template = found(await findTemplate(ctx, ctx.params.id));
  if (isAutomatic(template)) throw new Refusal('automatic_template');
  await ctx.db.run(sql`delete from templates where agency_id = ${ctx.agency.id} and id = ${template.id}`);
  return { id: template.id };
}

export const templateRoutes = [
  {
    method: 'GET',
    url: '/templates',
    summary: 'Message templates by name',
    query: templateQuery,
    answer: pageOf(templateAnswer),
    handler: listTemplates,
  },
  {
    method: 'POST',
    url: '/templates',
    summary: 'Adds a template',
    access: 'manager',
    status: 201,
    body: templateInput,
    answer: templateAnswer,
    handler: createTemplate,
  },
  {
    method: 'GET',
    url: '/templates/:id',
    summary: 'One template',
    answer: templateAnswer,
    handler: async (ctx) => found(await findTemplate(ctx, ctx.params.id)),
  },
  {
    method: 'PATCH',
    url: '/templates/:id',
    summary: 'Rewrites a template',
    access: 'manager',
    body: templateEdit,
    answer: templateAnswer,
    handler: updateTemplate,
  },
  {
    method: 'DELETE',
    url: '/templates/:id',
    summary: 'Removes a template that no job sends',
    access: 'manager',
    answer: z.object({ id }),
    handler: removeTemplate,
  },
];
