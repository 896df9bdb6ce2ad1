import { StyleSheet } from 'react-native';
import { PHOTO_SIZES } from '@linteau/core/photos.js';
import { Button, IconButton, Photo, Row, useAction } from '../../components/index.js';
import { size } from '../../constants/theme.js';
import { Field, useField } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useSend } from '../../queries/useSend.js';
import { unreadable } from '../photos/usePhotos.js';

const styles = StyleSheet.create({ logo: { width: size.thumb, height: size.control } });

export default function LogoField() {
  const { t } = useWords();
  const { photos, files, newId } = useDevice();
  const send = useSend();
  const { value, onChange, frame } = useField({ name: 'logoKey' });

  const [choose, busy] = useAction(async () => {
    const [picked] = await photos.pick('library', 1).catch(unreadable);
    if (!picked) return;
    const name = newId();
    // As a JPEG, a transparent ground would turn black.
    await files.keep(await photos.resize(picked, PHOTO_SIZES.thumb, { lossless: true }).catch(unreadable), name);
    const body = new FormData();
    body.append('file', await files.uploadable(name));
    onChange((await send('POST', '/media', body).finally(() => files.remove(name))).key);
  });

  return (
    <Field {...frame}>
      <Row>
        {value ? <Photo photoKey={value} fit="contain" style={styles.logo} /> : null}
        <Button
          small
          kind="outline"
          icon="image-outline"
          title={t('agencyForm.chooseLogo')}
          busy={busy}
          onPress={choose}
        />
        {value ? (
          <IconButton icon="trash-outline" tone="red" label={t('common.remove')} onPress={() => onChange(null)} />
        ) : null}
      </Row>
    </Field>
  );
}
