/** `store` has `get(name)`, which gives text, and `set(name, text)`. Access is granted unless `<name>Access` says otherwise. */
function createBook(store, name, idField) {
  const entries = () => JSON.parse(store.get(name) || '[]');
  const access = () => store.get(`${name}Access`) || 'granted';

  // As on a phone, a call without permission throws, and so does one on an entry that is gone.
  function allowed(id) {
    if (access() !== 'granted') throw new Error(`No permission to use the ${name}`);
    if (id && !entries().some((entry) => entry[idField] === id)) throw new Error(`No such entry in the ${name}`);
    return entries();
  }
  const save = (list) => void store.set(name, JSON.stringify(list));

  return {
    access: async () => access(),
    list: async () => allowed(),
    create: async (entry) => save([...allowed(), { ...entry, [idField]: crypto.randomUUID() }]),
    update: async (id, changes) =>
      save(allowed(id).map((entry) => (entry[idField] === id ? { ...entry, ...changes } : entry))),
    remove: async (id) => save(allowed(id).filter((entry) => entry[idField] !== id)),
  };
}

/** Stand-ins for the phone's calendar and contacts. */
export const createPhoneBooks = (store = new Map()) => ({
  calendar: createBook(store, 'calendar', 'deviceEventId'),
  addressBook: createBook(store, 'addressBook', 'id'),
});
