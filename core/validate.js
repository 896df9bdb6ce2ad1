import { invalid } from './refusal.js';
import { WORDS } from './words/index.js';

const MAX_PROBLEMS = 40;
const TOO_SMALL = { string: 'too_short', array: 'too_few' };
const TOO_BIG = { string: 'too_long', array: 'too_many' };

function problemOf(issue) {
  if (issue.code === 'custom') return [issue.message, issue.params];
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  const bounds = { min: Number(issue.minimum), max: Number(issue.maximum) };
  if (Object.hasOwn(WORDS.problems, issue.message)) return [issue.message, bounds];
  if (issue.code === 'too_small')
    return [TOO_SMALL[issue.origin] ?? (issue.inclusive ? 'too_low' : 'not_above'), bounds];
  if (issue.code === 'too_big') return [TOO_BIG[issue.origin] ?? 'too_high', bounds];
  if (issue.code === 'invalid_value') return ['not_a_choice', { choices: issue.values.join(', ') }];
  return 'malformed';
}

/** The cleaned input, or a refusal that names each faulty field. A schema's messages are problem codes. */
export function validate(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const problems = {};
  for (const issue of result.error.issues.slice(0, MAX_PROBLEMS)) {
    // A form has one control for a whole list, so a fault in an item belongs to the list.
    const listAt = issue.path.findIndex((step) => typeof step === 'number');
    const path = (listAt < 0 ? issue.path : issue.path.slice(0, listAt)).join('.') || 'request';
    problems[path] ??= problemOf(issue);
  }
  throw invalid(problems);
}
