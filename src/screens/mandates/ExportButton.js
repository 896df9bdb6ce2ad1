import { ActivityIndicator } from 'react-native';
import { IconButton, useChoose } from '../../components/index.js';
import { color } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import { useTodayDate } from '../../queries/session.js';
import { useDownload } from '../../queries/useDownload.js';

const FORMATS = [
  { value: 'pdf', type: 'application/pdf', icon: 'print-outline', tone: 'red' },
  { value: 'csv', type: 'text/csv', icon: 'grid-outline', tone: 'green' },
];

export default function ExportButton() {
  const { t } = useWords();
  const choose = useChoose();
  const today = useTodayDate();
  const [download, busy] = useDownload();

  async function open() {
    const format = await choose({
      title: t('mandates.export'),
      options: FORMATS.map((option) => ({ ...option, label: t(`mandates.formats.${option.value}`) })),
    });
    if (format)
      await download({
        url: `/register.${format.value}`,
        name: `${t('mandates.register')} ${today}.${format.value}`,
        type: format.type,
      });
  }
  return busy ? (
    <ActivityIndicator aria-label={t('common.loading')} color={color.brand} />
  ) : (
    <IconButton icon="share-outline" label={t('mandates.export')} onPress={open} />
  );
}
