import { SHARED_SCOPES } from '@linteau/core/properties/schemas.js';
import { useAction, useChoose } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { ALLY_LOOKS } from './looks.js';

export const SCOPE_LOOKS = {
  none: { icon: 'lock-closed-outline', tone: 'grey' },
  partners: ALLY_LOOKS.partner,
  grouping: ALLY_LOOKS.grouping,
};

/** Opens the choice of a scope, and hands the chosen one to `onChoose`. */
export function useChooseScope({ title, value, onChoose }) {
  const { t, options } = useWords();
  const choose = useChoose();
  const scopes = options('sharedScope', SHARED_SCOPES).map((option) => ({
    ...option,
    ...SCOPE_LOOKS[option.value],
    detail: t(`sharing.scopes.${option.value}`),
  }));
  return useAction(async () => {
    const chosen = await choose({ title, options: scopes, value });
    if (chosen) await onChoose(chosen.value);
  })[0];
}
