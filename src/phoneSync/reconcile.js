const prefixOf = (member) => `linteau:${member.id.slice(0, 8)}:`;
const copiesAmong = (entries, kind, member) =>
  entries.filter((entry) => kind.markOf(entry)?.startsWith(prefixOf(member)));

/**
 * Leaves the phone with one copy of each record. A copy is known by its mark, which names the member and the record,
 * and not by a stored id, so that a reinstall, a crash or a second phone makes no duplicate.
 */
export async function reconcile(kind, member, records) {
  const entries = await kind.phone.list();
  const uncopied = new Map(kind.wanted(records, entries).map((record) => [prefixOf(member) + record.id, record]));
  for (const copy of copiesAmong(entries, kind, member)) {
    const mark = kind.markOf(copy);
    if (uncopied.has(mark)) await kind.write(uncopied.get(mark), mark, copy);
    else if (!kind.isPast?.(copy)) await kind.remove(copy);
    uncopied.delete(mark);
  }
  for (const [mark, record] of uncopied) await kind.write(record, mark);
}

export const listCopies = async (kind, member) => copiesAmong(await kind.phone.list(), kind, member);
