const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function render(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(render).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** Marks markup of our own, such as a style sheet, as safe. Never for users' text. */
export const trusted = (source) => new Markup(source);

/** A template tag that escapes all that is put into it, except other markup. */
export const markup = (strings, ...values) =>
  trusted(strings.reduce((page, part, index) => page + render(values[index - 1]) + part));
