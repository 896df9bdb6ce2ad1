import XmlBuilder from 'fast-xml-builder';
import { filled } from './table.js';

const builder = new XmlBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  cdataPropName: '#cdata',
  suppressBooleanAttributes: false,
});

export const cdata = (text) => text && { '#cdata': text };

/** The elements that a table gives for an ad. */
export const xmlOf = (table, ad, settings) => builder.build(filled(table, ad, settings));

/** A format's `entry`, from a table of tags. */
export const xmlEntry = (tag, table) => (ad, settings) => `${xmlOf({ [tag]: table }, ad, settings)}\n`;

/** `{head, tail}` for elements that nest. A tag may be followed by its attributes. */
export const xmlFrame = (...tags) => ({
  head: tags.map((tag) => `<${tag}>`).join(''),
  tail: `${tags
    .map((tag) => `</${tag.split(' ')[0]}>`)
    .reverse()
    .join('')}\n`,
});

/** The ends of a file whose entries stand in `root`, a tag or a list of tags that nest. */
export function xmlFile(root, preamble = '') {
  const { head, tail } = xmlFrame(...[root].flat());
  return { head: `<?xml version="1.0" encoding="utf-8"?>\n${head}${preamble}\n`, tail };
}
