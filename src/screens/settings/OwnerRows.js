import { Avatar, ListRow, useAction, useChoose, useConfirm } from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { CONTACT } from '../../queries/contacts.js';
import { PROPERTY } from '../../queries/properties.js';
import { useMembers } from '../../queries/team.js';
import { otherMembers } from './HandoverSheet.js';

/** Names a record's agent, and transfers the record to a colleague. */
function OwnerRow({ kind, record, editable }) {
  const { t, field } = useWords();
  const { data: members = [] } = useMembers();
  const choose = useChoose();
  const confirm = useConfirm();
  const save = useSave(kind);
  const owner = members.find(({ id }) => id === record.ownerMemberId);
  const options = otherMembers(members, record.ownerMemberId);

  const [transfer] = useAction(async () => {
    const chosen = await choose({ title: t('team.transferTo'), options });
    const agreed =
      chosen &&
      (await confirm({
        title: t('team.transferTitle', { name: chosen.label }),
        text: t('team.transferText'),
        confirm: t('team.transfer'),
        tone: 'navy',
      }));
    if (agreed) await save.edit(record, { ownerMemberId: chosen.value });
  });

  if (!owner) return <ListRow icon="person-outline" title={field('ownerMemberId')} />;
  return (
    <ListRow
      leading={<Avatar name={owner.displayName} />}
      title={owner.displayName}
      detail={field('ownerMemberId')}
      onPress={editable && options.length > 0 ? transfer : undefined}
    />
  );
}

export const PropertyOwnerRow = ({ property, editable }) => (
  <OwnerRow kind={PROPERTY} record={property} editable={editable} />
);
export const ContactOwnerRow = ({ contact, editable }) => (
  <OwnerRow kind={CONTACT} record={contact} editable={editable} />
);
