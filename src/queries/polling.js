const LOOKS = { atEachPace: 10, inAll: 60 };

// An answer that has not changed is the same object.
const firstSeenAt = new WeakMap();

/**
 * Options that read again every `delayOf(data)` milliseconds, for as long as that gives any.
 * While nothing changes, looks grow rarer and then stop: what is awaited may be held up for days.
 */
export const polling = (delayOf) => ({
  refetchInterval({ state: { data, error, dataUpdateCount, errorUpdateCount } }) {
    const delay = data && !error?.isRefusal && delayOf(data);
    if (!delay) return false;
    const looks = dataUpdateCount + errorUpdateCount;
    if (!firstSeenAt.has(data)) firstSeenAt.set(data, looks);
    const inVain = looks - firstSeenAt.get(data);
    return inVain < LOOKS.inAll && delay * 2 ** Math.floor(inVain / LOOKS.atEachPace);
  },
});
