import { SelectField } from '../../forms/index.js';
import { useTeam } from './useTeam.js';

/** Picks an active member. */
export default function MemberField(field) {
  return <SelectField required options={useTeam().options} {...field} />;
}
