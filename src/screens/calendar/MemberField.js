import { SelectField, useField } from '../../forms/index.js';
import { useTeam } from './useTeam.js';

/** Picks an active member. One who has left is still named while the field holds them. */
export default function MemberField(field) {
  const { options, memberOf } = useTeam();
  const { id, displayName, active } = memberOf(useField(field).value);
  const leaver = id && !active ? [{ value: id, label: displayName }] : [];
  return <SelectField required options={[...options, ...leaver]} {...field} />;
}
