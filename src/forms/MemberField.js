import { useTeam } from '../queries/team.js';
import { useField } from './Field.js';
import { SelectField } from './PickerFields.js';

/** Picks an active member. One who has left is still named while the field holds them. */
export function MemberField(field) {
  const { options, memberOf } = useTeam();
  const { id, displayName, active } = memberOf(useField(field).value);
  const leaver = id && !active ? [{ value: id, label: displayName }] : [];
  return <SelectField required options={[...options, ...leaver]} {...field} />;
}
