import { aviv } from './aviv.js';
import { daft } from './daft.js';
import { greenAcres } from './greenAcres.js';
import { idealista } from './idealista.js';
import { idx } from './idx.js';
import { immobiliare } from './immobiliare.js';
import { kyero } from './kyero.js';
import { meta } from './meta.js';
import { openImmo } from './openImmo.js';
import { poliris } from './poliris.js';
import { rightmove } from './rightmove.js';
import { SPANISH_FORMATS } from './spanish.js';
import { swissRets } from './swissRets.js';
import { trovit } from './trovit.js';
import { ubiflow } from './ubiflow.js';
import { ubiflowApi } from './ubiflowApi.js';

/**
 * A format is pure. `settings` is what `settingsOf` in ../settings.js gives for an account.
 * - `code`, `name`, and `choices`, the values of each option with the default first;
 * - `asks`: the text that says what to get from the portal, and `secondHand` when its owner's document was not found;
 * - `faults(ad, settings)`: true under each field that keeps the ad out of this format;
 * - `entry(ad, settings)`: one ad as text;
 * - for an API, `api`: its two addresses, and `sites` if their list is fixed. Its calls are in ../apis/;
 * - else `file(settings)`: `{name, folder, head, separator, tail, encoding, mediaType}`, with
 *   `archive: {entriesName, others}` for a zip and `pictures: {folder, perAd}` when photos go beside it;
 * - `sections(settings)`: `{head, tail, takes(ad)}` for each run of entries in the file;
 * - `usuallyPushed`, `needsSenderId`, and `needsOneAd` when its schema has no empty file.
 */
export const FORMATS = [
  poliris,
  ubiflow,
  kyero,
  trovit,
  aviv,
  ubiflowApi,
  greenAcres,
  openImmo,
  idx,
  swissRets,
  rightmove,
  idealista,
  meta,
  daft,
  immobiliare,
  ...SPANISH_FORMATS,
];

export const formatOf = ({ format }) => FORMATS.find(({ code }) => code === format);

export function faultsIn(format, ad, settings) {
  const faults = format.faults?.(ad, settings) ?? {};
  return Object.keys(faults).filter((field) => faults[field]);
}
