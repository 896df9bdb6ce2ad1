import { createTurns } from './inTurn.js';

// Android cannot read a row over 2 MB and holds 6 MB in all, which the queue of edits shares.
const MAX_BYTES = { row: 500_000, all: 3_000_000 };
const SAVE_AFTER_MS = 300;
/** Raise this when an answer's shape changes: saved reads are only copies, so older ones are dropped. */
const FORMAT = 1;

const bytesOf = (row) => new TextEncoder().encode(JSON.stringify(row)).length;

/** The row for a query, without as many of a long list's last pages as it takes to fit. Null if it cannot fit. */
function rowOf({ queryKey, state }) {
  let row = { format: FORMAT, queryKey, updatedAt: state.dataUpdatedAt, data: state.data };
  for (let bytes = bytesOf(row); ; bytes = bytesOf(row)) {
    if (bytes <= MAX_BYTES.row) return { row, bytes };
    const { pages = [], pageParams } = row.data;
    const kept = Math.min(pages.length - 1, Math.ceil((pages.length * MAX_BYTES.row) / bytes));
    if (kept < 1) return null;
    row = { ...row, data: { pages: pages.slice(0, kept), pageParams: pageParams.slice(0, kept) } };
  }
}

/** Puts what was read before back in the cache, and from then on keeps a copy of each read, oldest out first. */
export async function openSavedReads({ shelf, queryClient, report }) {
  const cache = queryClient.getQueryCache();
  const sizes = new Map();
  const unsaved = new Set();
  const inTurn = createTurns();
  let timer = null;

  for (const [hash, row] of (await shelf.entries()).sort(([, left], [, right]) => left.updatedAt - right.updatedAt)) {
    sizes.set(hash, bytesOf(row));
    if (row.format === FORMAT) queryClient.setQueryData(row.queryKey, row.data, { updatedAt: row.updatedAt });
  }
  await queryClient.invalidateQueries();

  async function forget(hash) {
    sizes.delete(hash);
    await shelf.remove(hash);
  }

  /** Memory follows the disk, or a phone that is never restarted would hold all that it has ever read. */
  async function evict(hash) {
    await forget(hash);
    const query = cache.get(hash);
    if (query?.getObserversCount() === 0 && !unsaved.has(query)) cache.remove(query);
  }

  async function save(query) {
    const { row, bytes } = rowOf(query) ?? {};
    if (!row) return forget(query.queryHash);
    sizes.delete(query.queryHash);
    let total = [...sizes.values()].reduce((sum, size) => sum + size, bytes);
    for (const [oldest, size] of sizes) {
      if (total <= MAX_BYTES.all) break;
      total -= size;
      await evict(oldest);
    }
    sizes.set(query.queryHash, bytes);
    return shelf.put(query.queryHash, row);
  }

  function flush() {
    clearTimeout(timer);
    timer = null;
    return inTurn(async () => {
      for (const query of unsaved) {
        unsaved.delete(query);
        await save(query).catch(report);
      }
    });
  }

  const unsubscribe = cache.subscribe(({ type, query, action }) => {
    if (type === 'removed') {
      unsaved.delete(query);
      inTurn(() => sizes.has(query.queryHash) && forget(query.queryHash)).catch(report);
    }
    // A failed refetch leaves the saved copy alone.
    if (action?.type !== 'success' || query.meta?.saved === false) return;
    unsaved.add(query);
    timer ??= setTimeout(flush, SAVE_AFTER_MS);
  });

  return {
    flush,
    clear() {
      unsaved.clear();
      return inTurn(() => shelf.clear().then(() => sizes.clear()));
    },
    close() {
      unsubscribe();
      return flush();
    },
  };
}
