import { Refusal } from '@linteau/core/refusal.js';
import { i18n } from '../i18n/index.js';
import { StorageFullError } from '../offline/shelf.js';

/** A failure that the phone words itself, by the key of its text. */
export class Hindrance extends Error {
  constructor(textKey, params) {
    super(textKey);
    this.params = params;
  }
}

/** Like `describeFailure`, and reports one that is the app's own fault. */
export function noteFailure(error, crashes) {
  const failure = describeFailure(error);
  if (failure.isBug) crashes.report(error);
  return failure;
}

/** What to tell the user of any failure: `{message, fields, canRetry, isBug}`. */
export function describeFailure(error) {
  const { t, language } = i18n;
  if (error instanceof Refusal) return error.describe(language);
  if (error instanceof Hindrance) return { message: t(error.message, error.params) };
  if (error instanceof StorageFullError) return { message: t('failure.storageFull') };
  if (error.status === undefined) return { message: t('failure.unexpected'), canRetry: true, isBug: true };
  if (error.code === 'photo_missing') return { message: t('failure.photoMissing') };
  if (error.code && error.status < 500) return { code: error.code, message: error.message, fields: error.fields };
  if (error.status === 413) return { message: t('failure.tooLarge') };
  if (error.status > 0) return { message: t('failure.server'), canRetry: true };
  return { message: t(error.needsConnection ? 'failure.needsConnection' : 'failure.unreachable'), canRetry: true };
}
