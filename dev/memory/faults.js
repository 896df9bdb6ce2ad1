import { Refusal } from '@linteau/core/refusal.js';

const SLOW_MS = 3000;

/** A refusal, as an axios adapter answers it. */
export const refusalResponse = (refusal, config) => ({
  status: refusal.status,
  data: refusal.describe(config.headers['Accept-Language'] ?? 'en'),
  headers: {},
  config,
});

const refuseWith = (code) => async (config) => refusalResponse(new Refusal(code), config);
const noAnswer = () => Promise.reject(new Error('Network Error'));

export const FAULTS = {
  slow: {
    label: 'Slow',
    answer: (config, adapter) => new Promise((resolve) => setTimeout(resolve, SLOW_MS)).then(() => adapter(config)),
  },
  401: { label: '401, signed out', answer: refuseWith('sign_in_required') },
  409: {
    label: '409 on writes',
    answer: (config, adapter) => (config.method === 'get' ? adapter(config) : refuseWith('edit_conflict')(config)),
  },
  500: { label: '500, server error', answer: refuseWith('server_error') },
  lost: { label: 'Done, answer lost', answer: (config, adapter) => adapter(config).then(noAnswer) },
  offline: { label: 'Unreachable', answer: noAnswer },
};

/** An axios adapter that answers as `adapter` does, unless `current()` gives a fault's name, or a function from a request to one. */
export const withFaults = (adapter, current) => (config) => {
  const fault = current();
  return FAULTS[typeof fault === 'function' ? fault(config) : fault]?.answer(config, adapter) ?? adapter(config);
};
