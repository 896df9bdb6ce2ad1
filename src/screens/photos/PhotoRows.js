import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  Photo,
  Pill,
  Press,
  ProgressBar,
  Row,
  Stack,
  SyncPill,
  Text,
  useAction,
  useConfirm,
} from '../../components/index.js';
import { radius, size } from '../../constants/theme.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { describeFailure } from '../../lib/failures.js';
import { PROPERTY } from '../../queries/properties.js';
import { useWorkspace } from '../../queries/session.js';
import { useQueuedUri, useUploadProgress } from '../../queries/sync.js';

const styles = StyleSheet.create({
  photo: { width: size.thumb * 1.2, height: size.thumb * 0.9, borderRadius: radius.small },
});

function PhotoRow({ picture, children }) {
  return (
    <Card flush>
      <Row gap="md" pad="sm">
        {picture}
        <Stack gap="xs" grow>
          {children}
        </Stack>
      </Row>
    </Card>
  );
}

export function StoredPhotoRow({ property, index }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const save = useSave(PROPERTY);
  const { photoKeys } = property;
  const number = index + 1;
  const others = photoKeys.filter((key) => key !== photoKeys[index]);

  const [moveTo] = useAction((place) =>
    save.edit(property, { photoKeys: [...others.slice(0, place), photoKeys[index], ...others.slice(place)] }),
  );
  const [remove] = useAction(async () => {
    const question = { title: t('photos.removeTitle'), text: t('photos.removeText'), confirm: t('common.remove') };
    if (await confirm(question)) await save.edit(property, { photoKeys: others });
  });

  return (
    <PhotoRow
      picture={
        <Press
          label={t('photos.number', { number })}
          onPress={() => navigation.navigate('Gallery', { photoKeys, index })}
        >
          <Photo photoKey={photoKeys[index]} style={styles.photo} />
        </Press>
      }
    >
      <Row>
        {index === 0 ? (
          <Pill tone="gold" icon="star" text={t('photos.cover')} />
        ) : (
          <Pill text={t('photos.number', { number })} />
        )}
      </Row>
      <Row gap="none" justify="space-between">
        <IconButton
          icon="star-outline"
          tone="gold"
          label={t('photos.makeCover', { number })}
          disabled={index === 0}
          onPress={() => moveTo(0)}
        />
        <IconButton
          icon="arrow-up"
          label={t('photos.moveUp', { number })}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('photos.moveDown', { number })}
          disabled={index === others.length}
          onPress={() => moveTo(index + 1)}
        />
        <IconButton icon="trash-outline" tone="red" label={t('photos.removeNumber', { number })} onPress={remove} />
      </Row>
    </PhotoRow>
  );
}

export function QueuedPhotoRow({ entry }) {
  const { t } = useWords();
  const { photos, syncNow } = useWorkspace();
  const share = useUploadProgress(entry);
  const [retry] = useAction(() => (entry.refusal ? photos.correct(entry) : syncNow()));
  const [discard] = useAction(() => photos.discard(entry));

  return (
    <PhotoRow picture={<Photo uri={useQueuedUri(entry)} style={styles.photo} />}>
      {entry.refusal ? (
        <Text as="label" ink="red">
          {describeFailure(entry.refusal).message}
        </Text>
      ) : (
        <SyncPill record={{ sync: 'pending' }} />
      )}
      {share === null ? (
        <Row gap="md">
          <Button small kind="plain" title={t('common.retry')} onPress={retry} />
          <Button small kind="plain" tone="red" title={t('common.remove')} onPress={discard} />
        </Row>
      ) : (
        <ProgressBar share={share} label={t('photos.uploading')} />
      )}
    </PhotoRow>
  );
}
