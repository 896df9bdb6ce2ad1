import { IconButton, ListRow, Text, useAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';

/** An address or a key to hand to someone else. */
export default function AddressRow({ title, hint, value }) {
  const { t } = useWords();
  const [share] = useAction(useDevice().links.share);
  return (
    <ListRow
      title={title}
      detail={hint}
      action={
        <IconButton
          icon="share-outline"
          tone="blue"
          label={t('website.share', { title })}
          onPress={() => share(value)}
        />
      }
    >
      <Text as="caption" ink="blue" lines={2} selectable>
        {value}
      </Text>
    </ListRow>
  );
}
