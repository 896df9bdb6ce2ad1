import { useNavigation } from '@react-navigation/native';
import { ListRow, useChoose } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDownload } from '../../queries/useDownload.js';
import { ERASE_LOOK, MERGE_LOOK, PRIVACY_LOOK } from './looks.js';

export function MergeRow({ contact }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <ListRow
      {...MERGE_LOOK}
      title={t('merging.title')}
      onPress={() => navigation.push('MergeContact', { id: contact.id })}
    />
  );
}

export function PersonalDataRow({ contact: { id, name } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const choose = useChoose();
  const [download, busy] = useDownload();
  const title = t('privacy.title');

  async function open() {
    const choice = await choose({
      title,
      options: [
        {
          value: 'export',
          icon: 'share-outline',
          tone: 'blue',
          label: t('privacy.export'),
          detail: t('privacy.exportHint'),
        },
        { value: 'erase', ...ERASE_LOOK, label: t('erasure.title'), detail: t('erasure.hint') },
      ],
    });
    if (choice?.value === 'erase') navigation.push('EraseContact', { id, name });
    if (choice?.value === 'export')
      await download({ url: `/contacts/${id}/personal-data`, name: `${title}.json`, type: 'application/json' });
  }
  return (
    <ListRow {...PRIVACY_LOOK} title={title} detail={t(busy ? 'common.loading' : 'privacy.rowHint')} onPress={open} />
  );
}
