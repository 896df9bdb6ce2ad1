import { z } from 'zod';
import { httpUrl, id, instant, line, optional, paragraph, wholeNumber } from '../fields.js';
import { say } from '../language.js';
import { adDetails } from './ads.js';

export const FEED_LIMITS = { perAgency: 20, megabytes: 10, pages: 200, ads: 50_000, faultsNamed: 5, previewed: 5 };
export const PULL_HOURS = [1, 6, 24];
export const PAGINGS = ['none', 'page', 'offset', 'cursor'];
export const KEY_PLACES = ['header', 'parameter'];
export const MAPPED_FIELDS = [
  'externalId',
  'title',
  ...Object.keys(adDetails),
  'postedAt',
  'postcode',
  'city',
  'sourceName',
];

function isJsonObject(text) {
  try {
    return JSON.parse(text)?.constructor === Object;
  } catch (error) {
    if (error instanceof SyntaxError) return false;
    throw error;
  }
}

const path = optional(line(200));

/** How to ask. It is stored sealed. */
export const connectionFields = {
  url: httpUrl(2000),
  requestBody: optional(paragraph(5000).refine(isJsonObject, 'not_a_json_object')),
  keyPlace: z.enum(KEY_PLACES),
  keyName: optional(line(100).refine((text) => /^[\w.-]+$/.test(text), 'malformed')),
  apiKey: optional(line(2000).refine((text) => /^[ -~]+$/.test(text), 'malformed')),
};

/** How to read the answer. A path is names and ranks between dots, as in `data.items` or `photos.0`. */
export const layoutFields = {
  itemsPath: path,
  fieldMap: z.object(Object.fromEntries(MAPPED_FIELDS.map((field) => [field, path]))),
  paging: z.enum(PAGINGS),
  pageParameter: connectionFields.keyName,
  cursorPath: path,
};

const feedFields = {
  name: line(100),
  enabled: z.boolean(),
  everyHours: wholeNumber(1, 168),
  ...connectionFields,
  ...layoutFields,
};

export const FEED_DEFAULTS = { enabled: true, everyHours: 1, keyPlace: 'header', fieldMap: {}, paging: 'none' };

export const feedEdit = z.object(feedFields).partial();
export const feedInput = feedEdit.extend({ id: id.optional(), name: feedFields.name, url: feedFields.url });

const fault = z.object({ rank: z.int(), field: z.enum(MAPPED_FIELDS).nullable(), skipped: z.boolean() });
const reading = { read: z.int(), skipped: z.int(), faults: z.array(fault) };
const pullReport = z.object({ at: instant, ...reading, added: z.int(), updated: z.int(), priceDrops: z.int() });
const failure = z.object({ code: z.string(), message: z.string() });

export const feedAnswer = z
  .object({
    id,
    ...feedFields,
    hasApiKey: z.boolean(),
    lastSuccess: pullReport.nullable(),
    /** With what the pull had done before it failed, which is kept. */
    lastError: pullReport.extend(failure.shape).nullable(),
    createdAt: instant,
  })
  .omit({ apiKey: true });

export const feedTestAnswer = z.object({
  ...reading,
  ads: z.array(
    z.object({
      sourceName: z.string(),
      externalId: z.string(),
      title: z.string(),
      ...adDetails,
      postedAt: instant.nullable(),
    }),
  ),
  error: failure.nullable(),
});

export const isFailing = ({ lastSuccess, lastError }) => Boolean(lastError) && !(lastSuccess?.at > lastError.at);

const FAILURES = {
  private_host: ['The address is on a private network.', 'L’adresse appartient à un réseau privé.'],
  timeout: ['The feed took too long to answer.', 'Le flux a mis trop de temps à répondre.'],
  unreachable: ['The feed could not be reached ({{detail}}).', 'Le flux est injoignable ({{detail}}).'],
  keyRefused: ['The feed refused the key (HTTP {{detail}}).', 'Le flux a refusé la clé (HTTP {{detail}}).'],
  refused: [
    'The feed answered with an error (HTTP {{detail}}).',
    'Le flux a répondu par une erreur (HTTP {{detail}}).',
  ],
  too_large: [
    'A page of the feed is larger than {{megabytes}} MB. Use paging, or a narrower search.',
    'Une page du flux dépasse {{megabytes}} Mo. Utilisez la pagination ou une recherche plus étroite.',
  ],
  endless: [
    'Stopped at the limit of {{pages}} pages or {{ads}} ads. The rest was skipped.',
    'Arrêt à la limite de {{pages}} pages ou {{ads}} annonces. La suite a été ignorée.',
  ],
  unfinished: [
    'The feed is long. The rest follows at the next pull.',
    'Le flux est long. La suite viendra à la prochaine relève.',
  ],
  brokenJson: ['The feed’s JSON is damaged or cut short.', 'Le JSON du flux est endommagé ou tronqué.'],
  noList: [
    'The answer holds no list of ads. Check the path to the list.',
    'La réponse ne contient aucune liste d’annonces. Vérifiez le chemin de la liste.',
  ],
  noHeader: [
    'The answer is neither JSON nor a CSV table with columns for the reference and the title.',
    'La réponse n’est ni du JSON ni un tableau CSV avec des colonnes pour la référence et le titre.',
  ],
  openQuote: [
    'A quotation mark on line {{detail}} is never closed. The rest was skipped.',
    'Un guillemet de la ligne {{detail}} n’est pas refermé. La suite a été ignorée.',
  ],
  allSkipped: [
    'No ad could be read. Check the field map.',
    'Aucune annonce n’est lisible. Vérifiez la correspondance des champs.',
  ],
};

export const isFeedFailure = (code) => Object.hasOwn(FAILURES, code);

/** A stored failure, with its words in place of its detail. */
export const wordFailure = ({ detail, ...rest }, language) => ({
  ...rest,
  message: say(FAILURES[rest.code], language, { ...FEED_LIMITS, detail: String(detail) }),
});
