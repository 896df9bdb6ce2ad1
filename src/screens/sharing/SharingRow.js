import { useNavigation } from '@react-navigation/native';
import { ADVERTISED_STATUSES } from '@linteau/core/listing/ads.js';
import { isManager } from '@linteau/core/permissions.js';
import { SHARED_SCOPES } from '@linteau/core/properties/schemas.js';
import { ListRow, Text, useAction, useChoose, useConfirm } from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { PROPERTY } from '../../queries/properties.js';
import { useMe } from '../../queries/session.js';
import { useIsAlone } from '../../queries/sharing.js';
import { ALLY_LOOKS, SHARING_LOOK } from './looks.js';

const SCOPE_LOOKS = {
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

export default function SharingRow({ property }) {
  const { t, field, label } = useWords();
  const save = useSave(PROPERTY);
  const { sharedScope: value, status, mandate } = property;
  const title = field('sharedScope');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isAlone = useIsAlone();

  async function share(sharedScope) {
    await save.edit(property, { sharedScope });
    const question = {
      title: t('sharing.alone'),
      text: t('partners.none'),
      confirm: t('sharing.setUp'),
      dismiss: t('common.later'),
      tone: 'navy',
    };
    if (sharedScope !== 'none' && (await isAlone()) && (await confirm(question))) navigation.navigate('Partners');
  }

  const change = useChooseScope({ title, value, onChoose: share });
  const isHidden = value !== 'none' && !(mandate && ADVERTISED_STATUSES.includes(status));
  return (
    <ListRow
      icon={SHARING_LOOK.icon}
      tone={SCOPE_LOOKS[value].tone}
      title={title}
      detail={label('sharedScope', value)}
      onPress={isManager(useMe().member) ? () => change() : undefined}
    >
      {isHidden ? (
        <Text as="caption" ink="orange">
          {t('sharing.hidden')}
        </Text>
      ) : null}
    </ListRow>
  );
}
