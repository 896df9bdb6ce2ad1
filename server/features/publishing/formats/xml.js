import XmlBuilder from 'fast-xml-builder';
import { isBlank, plainText, valueOf } from './text.js';

const builder = new XmlBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', cdataPropName: '#cdata' });

export const cdata = (text) => text && { '#cdata': text };

function filled(table, ad, settings) {
  const element = {};
  for (const tag in table) {
    const cell = table[tag];
    const value = typeof cell === 'object' ? filled(cell, ad, settings) : valueOf(cell, ad, settings);
    if (!isBlank(value)) element[tag] = typeof value === 'string' ? plainText(value) : value;
  }
  return Object.keys(element).length > 0 ? element : null;
}

/** A format's `entry`, from a table of tags that may nest. A tag with no value is left out. */
export const xmlEntry = (tag, table) => (ad, settings) => `${builder.build({ [tag]: filled(table, ad, settings) })}\n`;

export const xmlFile = (root, preamble = '') => ({
  head: `<?xml version="1.0" encoding="utf-8"?>\n<${root}>${preamble}\n`,
  tail: `</${root}>\n`,
});
