const LIMITS = { row: 2_000_000, all: 6_000_000 };
const bytesOf = (text = '') => new TextEncoder().encode(text).length;

/** AsyncStorage with Android's limits: a row over 2 MB can be written but not read, and the whole holds `capacity`. */
export function createPhoneStorage() {
  const rows = new Map();
  const storage = {
    rows,
    used: 0,
    capacity: LIMITS.all,
    getAllKeys: async () => [...rows.keys()],
    async getItem(key) {
      if (bytesOf(rows.get(key)) > LIMITS.row) throw new Error('Row too big to fit into CursorWindow');
      return rows.get(key) ?? null;
    },
    async setItem(key, text) {
      const used = storage.used + bytesOf(text) - bytesOf(rows.get(key));
      if (used > storage.capacity) throw new Error('database or disk is full');
      storage.used = used;
      rows.set(key, text);
    },
    async removeItem(key) {
      storage.used -= bytesOf(rows.get(key));
      rows.delete(key);
    },
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    multiRemove: (keys) => Promise.all(keys.map(storage.removeItem)),
  };
  return storage;
}

/** The phone's `cache`, where picked photos arrive, and its documents folder, `kept`. */
export function createPhoneFiles() {
  const [cache, kept] = [new Map(), new Map()];
  return {
    cache,
    kept,
    keep: async (uri, name) => void kept.set(name, cache.get(uri)),
    uriOf: async (name) => `file:///documents/${name}`,
    uploadable: async (name) => (kept.has(name) ? new Blob([kept.get(name)]) : null),
    remove: async (name) => void kept.delete(name),
  };
}
