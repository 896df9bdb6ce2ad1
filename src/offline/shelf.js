/** The rows of AsyncStorage under one prefix, as JSON. */
function openShelf(storage, prefix) {
  const ownKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    get: async (name) => JSON.parse(await storage.getItem(prefix + name)),
    put: (name, value) => storage.setItem(prefix + name, JSON.stringify(value)),
    remove: (name) => storage.removeItem(prefix + name),
    within: (name) => openShelf(storage, `${prefix}${name}|`),

    async entries() {
      const keys = await ownKeys();
      const rows = keys.length > 0 ? await storage.multiGet(keys) : [];
      return rows.map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]);
    },

    async clear() {
      const keys = await ownKeys();
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
}

/** What this phone holds for one server. */
export const serverShelf = ({ storage, apiUrl }) => openShelf(storage, `linteau|${apiUrl}|`);

export class StorageFullError extends Error {}
