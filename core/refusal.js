import { fieldName, say } from './language.js';
import { WORDS } from './words/index.js';

/**
 * A request that the rules turn down. `problems` maps a field to a problem's code, or to `[code, params]`.
 * `details` goes into the answer as it is.
 */
export class Refusal extends Error {
  constructor(code, { params, problems, details } = {}) {
    super(code);
    Object.assign(this, { code, params, problems, details, status: WORDS.refusals[code][0] });
  }

  /** The body of the answer: `{code, message}`, with `fields` for a form. */
  describe(language) {
    const message = say(WORDS.refusals[this.code].slice(1), language, this.params);
    if (!this.problems) return { code: this.code, message, ...this.details };

    const fields = Object.entries(this.problems).map(([path, problem]) => {
      const [code, params] = [problem].flat();
      return [path, say(WORDS.problems[code], language, params)];
    });
    const sentences = fields.map(([path, text]) =>
      say(['{{field}}: {{text}}.', '{{field}} : {{text}}.'], language, {
        field: fieldName(path.split('.')[0], language),
        text: text[0].toLowerCase() + text.slice(1),
      }),
    );
    return { code: this.code, message: sentences.join(' '), fields: Object.fromEntries(fields), ...this.details };
  }
}

/** A refusal of named fields, as in `invalid({ endDate: 'before_start' })`. */
export const invalid = (problems) => new Refusal('invalid_input', { problems });

/** The record, or a 404 when there is none. */
export function found(record) {
  if (!record) throw new Refusal('not_found');
  return record;
}
