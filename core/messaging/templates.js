import { z } from 'zod';
import { editOf, mergeEdit } from '../edits.js';
import { id, instant, line, listQuery } from '../fields.js';
import { LANGUAGES } from '../language.js';
import { CHANNELS, textFields } from '../messages.js';
import { invalid } from '../refusal.js';
import { purposeOf } from './builtInTemplates.js';
import { placeholdersFor } from './placeholders.js';
import { templateProblems } from './templating.js';

const editable = { name: line(120), ...textFields };
const [channel, language] = [z.enum(CHANNELS), z.enum(LANGUAGES)];

export const templateInput = z.object({ id: id.optional(), channel, language: language.optional(), ...editable });
export const templateEdit = editOf(editable);
export const templateQuery = listQuery({ channel, language });
export const templateAnswer = z.object({
  id,
  agencyId: id,
  builtIn: z.string().nullable(),
  channel,
  language,
  ...editable,
  createdAt: instant,
});

/** Refuses a text that could not be sent, naming the place of each fault. */
export function checkTemplate(template) {
  const problems = templateProblems(template, placeholdersFor(purposeOf(template)));
  if (template.channel === 'email' && !template.subject) problems.subject = 'required';
  if (!template.body) problems.body = 'required';
  if (Object.keys(problems).length > 0) throw invalid(problems);
  return template;
}

export const newTemplate = (input, { member, now }) =>
  checkTemplate({ subject: null, ...input, agencyId: member.agencyId, builtIn: null, createdAt: now });

export function editTemplate(template, edit) {
  const changes = mergeEdit(template, edit);
  checkTemplate({ ...template, ...changes });
  return changes;
}
