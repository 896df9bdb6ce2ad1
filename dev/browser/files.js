const folder = () => caches.open('queued-photos');
const blobOf = async (name) => (await (await folder()).match(name))?.blob() ?? null;

/** The documents folder, played by the browser's Cache Storage, which also outlives a reload. */
export const files = {
  keep: async (uri, name) => (await folder()).put(name, new Response(await (await fetch(uri)).blob())),
  uriOf: (name) => blobOf(name).then((blob) => blob && URL.createObjectURL(blob)),
  uploadable: blobOf,
  remove: async (name) => (await folder()).delete(name),
};
