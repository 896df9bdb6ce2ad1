import { useState } from 'react';
import { MESSAGE_LIMITS } from '@linteau/core/messages.js';
import {
  Button,
  ChipChoices,
  ChipStrip,
  Press,
  RecordList,
  Row,
  SearchBox,
  Sheet,
  TickRow,
  useOverlay,
} from '../../components/index.js';
import { Field, PickerBox, useField } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useContacts } from '../../queries/contacts.js';
import { useKnownContacts } from '../../queries/messages.js';
import { contactRow } from '../contacts/ContactCard.js';

const NAMED = 6;
const GROUPS = {
  'common.all': {},
  'common.mine': { mine: true },
  'contacts.buyers': { kind: 'buyer' },
  'contacts.sellers': { kind: 'seller' },
  'contacts.inactiveOnes': { inactive: true },
};

function RecipientsSheet({ initial, onClose }) {
  const { t, field } = useWords();
  const [ids, setIds] = useState(initial);
  const [q, setQ] = useState();
  const [group, setGroup] = useState('common.all');
  const query = useContacts({ ...GROUPS[group], q });
  const listed = (query.data ?? []).map(({ id }) => id);
  const allChosen = listed.length > 0 && listed.every((id) => ids.includes(id));
  const set = (some, on) =>
    setIds((current) =>
      on
        ? [...new Set([...current, ...some])].slice(0, MESSAGE_LIMITS.recipients)
        : current.filter((id) => !some.includes(id)),
    );

  return (
    <Sheet
      tall
      title={field('contactIds')}
      subtitle={t('compose.chosen', { count: ids.length, max: MESSAGE_LIMITS.recipients })}
      onClose={() => onClose(ids)}
      footer={
        <Row>
          <Button
            kind="outline"
            title={t(allChosen ? 'compose.untickListed' : 'compose.tickListed')}
            disabled={listed.length === 0}
            onPress={() => set(listed, !allChosen)}
          />
          <Button grow title={t('common.done')} onPress={() => onClose(ids)} />
        </Row>
      }
    >
      <SearchBox placeholder={t('common.search')} onSearch={setQ} />
      <ChipStrip>
        <ChipChoices
          options={Object.keys(GROUPS).map((value) => ({ value, label: t(value) }))}
          value={group}
          onChange={setGroup}
        />
      </ChipStrip>
      <RecordList
        query={query}
        filtered={Boolean(q) || group !== 'common.all'}
        empty={{ icon: 'people-outline', tone: 'teal', title: t('contacts.empty') }}
        renderRow={(contact) => {
          const on = ids.includes(contact.id);
          return <TickRow {...contactRow(contact)} on={on} onPress={() => set([contact.id], !on)} />;
        }}
      />
    </Sheet>
  );
}

export default function RecipientsField() {
  const { t } = useWords();
  const show = useOverlay();
  const { value: ids, onChange, frame } = useField({ name: 'contactIds', required: true });
  const names = useKnownContacts(ids.slice(0, NAMED)).map(({ name }) => name);
  const text = ids.length > 0 && ((ids.length === 1 && names[0]) || t('compose.recipients', { count: ids.length }));
  const hint = ids.length > 1 && names.join(', ') + (names.length < ids.length ? '…' : '');
  const pick = async () => onChange((await show((close) => <RecipientsSheet initial={ids} onClose={close} />)) ?? ids);

  return (
    <Field {...frame} hint={hint}>
      <Press label={[frame.label, text].filter(Boolean).join(', ')} onPress={pick}>
        <PickerBox text={text} icon="people-outline" problem={frame.problem} />
      </Press>
    </Field>
  );
}
