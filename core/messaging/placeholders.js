import { formatDate, formatPhone, formatPrice, propertyTitle } from '../format.js';
import { legalMentions } from '../listing/legalMentions.js';
import { WORDS } from '../words/index.js';

export const PLACEHOLDERS = Object.keys(WORDS.labels.placeholder);

/** What a message of each purpose cannot know. An alert is an ad, so it never names the street. */
const UNKNOWN_TO = {
  manual: /^report\./,
  alert: /^report\.|^property\.(address|legalMentions)/,
  followUp: /^(report|property)\./,
  sellerReport: /^property\.legalMentions/,
};

export const placeholdersFor = (purpose) =>
  PLACEHOLDERS.filter((name) => !(UNKNOWN_TO[purpose] ?? UNKNOWN_TO.manual).test(name));

const known = (values) => Object.fromEntries(Object.entries(values).filter(([, value]) => value));

/** `listing` is the property's public view. Without a mandate it has no legal mentions, and so cannot be advertised. */
export const propertyValues = (property, language, listing) =>
  known({
    title: propertyTitle(property, language),
    price: formatPrice(property, language),
    city: property.city,
    address: property.address,
    reference: property.reference,
    legalMentions: listing?.mandateNumber && legalMentions(listing, language).sentences.join('\n'),
  });

/** What a template is filled with. `values` holds further groups, such as `property`. */
export const templateValues = ({ contact, agent, agency, today, values }) => ({
  contact: known({ name: contact.name }),
  agent: known({ name: agent.displayName, phone: agent.phone && formatPhone(agent.phone), email: agent.email }),
  agency: known({ name: agency.name, phone: agency.phone && formatPhone(agency.phone), website: agency.websiteUrl }),
  today: formatDate(today, agency.language, 'long'),
  property: {},
  report: {},
  ...values,
});
