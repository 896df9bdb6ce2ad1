import { Liquid, LiquidError } from 'liquidjs';

const TAGS = ['if', 'unless'];
const FILTERS = ['default', 'upcase', 'downcase', 'capitalize'];
const PARSED_KEPT = 200;
// An escape in a quoted text can make these, which PostgreSQL refuses.
const UNSTORABLE = /[\0\p{Cs}]/gu;

const engine = new Liquid({
  templates: {},
  strictVariables: true,
  strictFilters: true,
  lenientIf: true,
  memoryLimit: 50_000,
});

// With no other tag, a template has no way to read a file or to loop.
for (const [table, kept] of [
  [engine.tags, TAGS],
  [engine.filters, FILTERS],
]) {
  for (const name of Object.keys(table)) if (!kept.includes(name)) delete table[name];
}

const parsed = new Map();
function parse(source) {
  if (parsed.size >= PARSED_KEPT) parsed.clear();
  if (!parsed.has(source)) parsed.set(source, engine.parse(source));
  return parsed.get(source);
}

function problemOf(source, allowed) {
  try {
    const used = Object.values(engine.analyzeSync(parse(source)).globals).flat();
    const unknown = used.find((variable) => !allowed.includes(String(variable)));
    if (unknown)
      return [
        'unknown_placeholder',
        { name: String(unknown), line: unknown.location.row, column: unknown.location.col },
      ];
    engine.renderSync(parse(source), {}, { strictVariables: false });
    return null;
  } catch (error) {
    if (!LiquidError.is(error)) throw error;
    const [line, column] = error.token.getPosition();
    return ['broken_template', { line, column }];
  }
}

/** The faults of a `{subject, body}`, by field, each with its place. `allowed` lists the placeholders that it may use. */
export function templateProblems(template, allowed) {
  const problems = ['subject', 'body'].map((field) => [field, template[field] && problemOf(template[field], allowed)]);
  return Object.fromEntries(problems.filter(([, problem]) => problem));
}

/** `{subject, body}` filled in, or `{stop}` with the reason why not. Values are never read as template text. */
export function fillTemplate({ subject, body }, values) {
  const fill = (source) => engine.renderSync(parse(source), values).replace(UNSTORABLE, '').trim();
  try {
    return {
      subject: subject ? fill(subject).replace(/\s*\n\s*/g, ' ') : null,
      body: fill(body).replace(/\n{3,}/g, '\n\n'),
    };
  } catch (error) {
    if (!LiquidError.is(error)) throw error;
    const detail = error.originalError?.variableName;
    return { stop: detail ? { reason: 'unfilled', detail } : { reason: 'brokenTemplate' } };
  }
}
