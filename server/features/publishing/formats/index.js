import { kyero } from './kyero.js';
import { poliris } from './poliris.js';
import { trovit } from './trovit.js';
import { ubiflow } from './ubiflow.js';

/**
 * A format is pure. `settings` is an account's `accountId` and its options.
 * - `code`, `name`, and `choices`, the values of each option with the default first;
 * - `faults(ad)`: true under each field that keeps the ad out of this format;
 * - `entry(ad, settings)`: one ad as text;
 * - `file(settings)`: `{name, head, tail, encoding}`, with `archive: {entriesName, others}` for a zip;
 * - `usuallyPushed`, and `needsOneAd` when its schema has no empty file.
 */
export const FORMATS = [poliris, ubiflow, kyero, trovit];

export const formatOf = ({ format }) => FORMATS.find(({ code }) => code === format);

export function faultsIn(format, ad) {
  const faults = format.faults?.(ad) ?? {};
  return Object.keys(faults).filter((field) => faults[field]);
}
