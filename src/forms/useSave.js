import { changedFields } from '@linteau/core/edits.js';
import { useOverlay } from '../components/index.js';
import { useWords } from '../i18n/useWords.js';
import { useDevice } from '../lib/device.js';
import { creation, deed, edit, removal } from '../offline/changes.js';
import { useMe, useWorkspace } from '../queries/session.js';
import ConflictSheet from './ConflictSheet.js';

/**
 * Saves through the durable queue. `kind` describes the record: `{resource, labelOf, create, check}`, where the last
 * two are core's rules, so that most refusals come before anything is queued. Each call resolves to the record as it
 * now shows. A refusal that comes at once is thrown, and leaves nothing queued.
 * A kind's `remark` names a field that adds to the record's log, and so is sent even if it repeats the last one.
 */
export function useSave({ resource, labelOf, create = (values) => values, check, createUrl, parent, remark }) {
  const { edits } = useWorkspace();
  const { member } = useMe();
  const { newId } = useDevice();
  const { language } = useWords();
  const show = useOverlay();
  const context = () => ({ member, now: new Date().toISOString() });

  async function queue(describe, record, details, fixing) {
    const change = { ...describe({ resource, label: labelOf(record, language), ...details }), parent };
    let entry = await (fixing ? edits.correct(fixing, change) : edits.submit(change));
    while (entry?.refusal?.conflicts) {
      const refused = entry;
      const mine = await show((close) => <ConflictSheet entry={refused} onClose={close} />);
      if (!mine) break;
      entry = await edits.settleConflict(entry, mine);
    }
    if (!entry?.refusal) return record;
    // An entry that is being fixed stays on the Sync screen until it is accepted or discarded there.
    if (!fixing) await edits.discard(entry);
    throw Object.assign(new Error(), entry.refusal);
  }

  return {
    async create(input, { fixing } = {}) {
      // A field left untouched is undefined, which would hide core's default for it.
      const given = Object.entries(input).filter(([, value]) => value !== undefined);
      const values = { ...Object.fromEntries(given), id: input.id ?? newId() };
      const shown = create(values, context());
      return queue(creation, shown, { values, shown, url: createUrl }, fixing);
    },

    async edit(record, values, { fixing } = {}) {
      const changes = { ...changedFields(record, values), ...(values[remark] && { [remark]: values[remark] }) };
      if (Object.keys(changes).length === 0 && !fixing) return record;
      check?.(record, changes, context());
      return queue(edit, { ...record, ...changes }, { record, changes }, fixing);
    },

    remove: (record) => queue(removal, record, { record }),

    /** POSTs `body` under the record, as in `act(contact, 'calls', body, { inactive: false })`. */
    act: (record, path, body, shown) => queue(deed, { ...record, ...shown }, { record, path, body, shown }),
  };
}
