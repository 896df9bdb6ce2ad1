import { useNavigation } from '@react-navigation/native';
import { ADVERTISED_STATUSES } from '@linteau/core/listing/ads.js';
import { isManager } from '@linteau/core/permissions.js';
import { ListRow, Text, useConfirm } from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { PROPERTY } from '../../queries/properties.js';
import { useMe } from '../../queries/session.js';
import { useIsAlone } from '../../queries/sharing.js';
import { SHARING_LOOK } from './looks.js';
import { SCOPE_LOOKS, useChooseScope } from './scopes.js';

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
