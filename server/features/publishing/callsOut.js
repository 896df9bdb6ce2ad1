import { describeTransferFailure } from '@linteau/core/listing/delivery.js';

/** For every button that makes the server call out at once. */
export const CALLS_OUT = { name: 'publishing call', by: ({ agency }) => agency.id, max: 200, minutes: 10 };

export const outcomeOf = (failure, language) => ({
  error: describeTransferFailure(failure, language),
  errorCode: failure?.code ?? null,
});
