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

/** For each format, `{key, price, text, photos}` of every ad in its file. `key` is the ad's reference or its id. */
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
};

/** The ads in the file that a stand-in portal last received for an account. */
export const receivedBy = (portal, { username, file, format, options }) =>
  READERS[format](portal.read(username, file), options.encoding);
