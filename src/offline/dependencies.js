export const mentions = (entry, id) => entry.url.includes(id) || JSON.stringify(entry.body ?? null).includes(id);

/** Whether an entry must wait for an earlier one: it refers to the record being created, or changes the same thing. */
function dependsOn(entry, earlier) {
  if (earlier.action === 'create') return mentions(entry, earlier.recordId);
  if (entry.recordId !== earlier.recordId || earlier.action === 'photo') return false;
  if (entry.action === 'remove' || earlier.action === 'remove') return true;
  return Object.keys(entry.shown).some((field) => field in earlier.shown);
}

/** The entries that mean nothing without a record that is still to be created, and so on down. */
export function orphansOf(entry, entries) {
  const lost = [entry];
  for (const other of entries.filter(({ rank }) => rank > entry.rank)) {
    if (lost.some((gone) => gone.action === 'create' && mentions(other, gone.recordId))) lost.push(other);
  }
  return lost.slice(1);
}

/** The first entry that may be sent: not stuck itself, and not waiting for one that is. */
export function nextToSend(entries, isStuck) {
  const held = [];
  for (const entry of entries) {
    // A corrected entry keeps its place, so it can refer to a record that was created after it.
    const needsLater = () =>
      entry.corrected &&
      entries.some((other) => other.rank > entry.rank && other.action === 'create' && mentions(entry, other.recordId));
    if (!isStuck(entry) && !held.some((earlier) => dependsOn(entry, earlier)) && !needsLater()) return entry;
    held.push(entry);
  }
  return undefined;
}
