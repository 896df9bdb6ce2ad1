import { randomUUID } from 'node:crypto';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import { PORTAL_PASSWORD } from '../../dev/servers/portalFiles.js';

export const FEE_SCHEDULE = { feeScheduleUrl: 'https://port.example/honoraires' };
export const LAWFUL = {
  energyClass: 'D',
  climateClass: 'B',
  energyCostMin: 980,
  energyCostMax: 1360,
  energyCostYears: [2021, 2022, 2023],
};
export const LEASE = {
  transaction: 'rent',
  price: 890,
  rentCharges: 60.5,
  rentChargesMode: 'provision',
  deposit: 829,
  furnished: false,
  tenantFee: 640,
  inventoryFee: 190,
};

/** An account on a stand-in portal, under a user of its own. */
export const addPushAccount = (manager, portal, details = { name: 'Portail', format: 'poliris' }) =>
  manager.post('/portal-accounts', {
    accountId: 'port44',
    url: portal.url,
    username: randomUUID(),
    password: PORTAL_PASSWORD,
    confirmed: true,
    ...details,
  });

/** An account on the stand-in for this API. */
export const addApiAccount = (manager, portalApis, format, details) =>
  manager.post('/portal-accounts', {
    name: format,
    ...portalApis.accountFor(format, randomUUID()),
    confirmed: true,
    ...details,
  });

export const unzip = (bytes) =>
  Object.fromEntries(Object.entries(unzipSync(bytes)).map(([name, content]) => [name, Buffer.from(content)]));

/** The rows of a Poliris archive. A row's first column is at 1, as in the specification. */
export function polirisRows(bytes, encoding = 'windows-1252') {
  const lines = iconv.decode(unzip(bytes)['Annonces.csv'], encoding).split('\r\n').slice(0, -1);
  return lines.map((line) => [null, ...line.split('!#').map((cell) => /^"([^"\r\n]*)"$/.exec(cell)[1])]);
}

export function parseXml(bytes) {
  const verdict = XMLValidator.validate(String(bytes));
  if (verdict !== true) throw new Error(verdict.err.msg);
  const isArray = (tag) => ['property', 'ad', 'annonce', 'image', 'picture', 'photo'].includes(tag);
  return new XMLParser({ parseTagValue: false, isArray }).parse(bytes);
}

/** Every value under a dotted path, through any lists on the way. */
const allAt = (node, path) =>
  path.split('.').reduce((nodes, name) => nodes.flatMap((one) => one?.[name] || []), [node]);

/** `paths` says where an entry keeps each part, with a space between several places. */
function readerOf(entriesIn, paths) {
  const photosIn = (entry) => [...new Set(JSON.stringify(entry).match(/https?:[^"]+\.jpg/g))];
  const partsOf = (entry) =>
    Object.entries(paths).map(([part, places]) => [
      part,
      places
        .split(' ')
        .flatMap((path) => allAt(entry, path))
        .join(' '),
    ]);
  return (bytes) =>
    entriesIn(bytes).map((entry) => ({ ...Object.fromEntries(partsOf(entry)), photos: photosIn(entry) }));
}

const xmlAt = (path) => (bytes) => allAt(parseXml(bytes), path);
const linesOf = (text, end) => text.split(end).slice(0, -1);
export const idxRows = (bytes) => linesOf(bytes.toString('latin1'), '\r\n').map((line) => line.split('#'));

function blmRecords(bytes) {
  const [, definition, data] = /#DEFINITION#\n([^]*?)\n#DATA#\n([^]*)#END#\n$/.exec(bytes);
  const [names, ...rows] = linesOf(definition + data, '^~\n').map((line) => line.split('^'));
  return rows.map((row) => Object.fromEntries(row.map((value, index) => [names[index], value])));
}

/** For each format, `{key, price, text, photos}` of every ad in its file. `key` holds the ad's reference or its id. */
export const READERS = {
  poliris: (bytes, encoding) =>
    polirisRows(bytes, encoding).map((row) => ({
      key: row[2],
      price: row[11],
      text: `${row[20]} ${row[21]}`,
      photos: row.filter((cell) => cell?.endsWith('.jpg')),
    })),
  ubiflow: (bytes) =>
    (parseXml(Object.values(unzip(bytes))[0]).client.annonce ?? []).map(
      ({ reference, prestation, titre, texte, photos }) => ({
        key: reference,
        price: prestation.prix ?? prestation.loyer_mensuel_cc,
        text: `${titre} ${texte}`,
        photos: photos?.photo ?? [],
      }),
    ),
  kyero: (bytes) =>
    (parseXml(bytes).root.property ?? []).map(({ ref, price, desc, images }) => ({
      key: ref,
      price,
      text: desc.fr,
      photos: (images.image ?? []).map(({ url }) => url),
    })),
  trovit: (bytes) =>
    (parseXml(bytes).trovit.ad ?? []).map(({ id, price, title, content, pictures }) => ({
      key: id,
      price,
      text: `${title} ${content}`,
      photos: (pictures?.picture ?? []).map((picture) => picture.picture_url),
    })),
  aviv: readerOf(JSON.parse, {
    key: 'data.metaData.source.offererMarketingKey',
    price: 'data.prices.buy.price.amount data.prices.rent.totalRent.amount',
    text: 'data.texts.headline.fr data.texts.description.fr',
  }),
  'ubiflow-api': readerOf(JSON.parse, { key: 'reference', price: 'transaction.price', text: 'title description' }),
  'green-acres': readerOf(xmlAt('Envelope.Body.add_adverts.advert'), {
    key: 'reference',
    price: 'price',
    text: 'title_fr summary_fr',
  }),
  openimmo: readerOf((bytes) => xmlAt('openimmo.anbieter.immobilie')(unzip(bytes)['openimmo.xml']), {
    key: 'verwaltung_techn.objektnr_extern',
    price: 'preise.kaufpreis preise.warmmiete',
    text: 'freitexte.objekttitel freitexte.objektbeschreibung',
  }),
  idx: readerOf(idxRows, { key: '7', price: '18', text: '16 17' }),
  swissrets: readerOf(xmlAt('export.properties.property'), {
    key: 'referenceId',
    price: 'prices.buy.price prices.rent.gross',
    text: 'localizations.localization.name localizations.localization.description',
  }),
  rightmove: readerOf(blmRecords, { key: 'AGENT_REF', price: 'PRICE', text: 'SUMMARY DESCRIPTION' }),
  idealista: readerOf((bytes) => (Buffer.isBuffer(bytes) ? JSON.parse(bytes) : bytes).customerProperties, {
    key: 'propertyReference',
    price: 'propertyOperation.operationPrice',
    text: 'propertyDescriptions.descriptionText',
  }),
  meta: (bytes) =>
    readerOf(xmlAt('listings.listing'), { key: 'home_listing_id', price: 'price', text: 'name description' })(
      String(bytes).replaceAll(' EUR</price>', '</price>'),
    ),
  daft: readerOf(
    (bytes) =>
      ['daft.overseas_sales.overseas_sale_ad', 'daft.overseas_rental.overseas_rental_ad'].flatMap((path) =>
        xmlAt(path)(bytes),
      ),
    { key: 'external_id', price: 'price rent', text: 'description' },
  ),
  immobiliare: readerOf(xmlAt('feed.properties.property'), {
    key: 'unique-id',
    price: 'features.price',
    text: 'features.description',
  }),
  thinkspain: readerOf(xmlAt('root.property'), { key: 'agent_ref', price: 'euro_price', text: 'description.fr' }),
  pisos: readerOf(xmlAt('Publicacion.Table.Inmueble'), {
    key: 'IdPisoExterno',
    price: 'PrecioEur',
    text: 'Descripcion',
  }),
  globaliza: readerOf(xmlAt('inmuebles.inmueble'), { key: 'REFERENCIA', price: 'PRECIO', text: 'TITULO DESCRIPCION' }),
  clasf: readerOf(xmlAt('ads.ad'), { key: 'url', price: 'price', text: 'title content' }),
  tuad: readerOf(xmlAt('tuad.ad'), { key: 'id', price: 'price', text: 'title content' }),
  pisocasas: readerOf(xmlAt('root.property'), { key: 'referencia', price: 'precio', text: 'datos_adicionales' }),
  'reporte-inmobiliario': readerOf(xmlAt('ads.ad'), { key: 'internal_id', price: 'price', text: 'title content' }),
};

/** The ads in the file that a stand-in portal last received for an account. */
export const receivedBy = (portal, { username, file, format, options }) =>
  READERS[format](portal.read(username, file), options.encoding);
