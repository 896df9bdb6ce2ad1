import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  IconTile,
  Notice,
  Row,
  Stack,
  SyncPill,
  Text,
  useAction,
  useConfirm,
  useOverlay,
} from '../../components/index.js';
import ConflictSheet from '../../forms/ConflictSheet.js';
import { useWords } from '../../i18n/useWords.js';
import { describeFailure } from '../../lib/failures.js';
import { useOffered } from '../../navigation/offered.js';
import { orphansOf } from '../../offline/dependencies.js';
import { useWorkspace } from '../../queries/session.js';

const ICONS = {
  create: 'add-circle-outline',
  edit: 'create-outline',
  remove: 'trash-outline',
  deed: 'flash-outline',
  photo: 'image-outline',
};

/** Settles a conflict, reopens the form on what was typed or, where there is nothing to correct, sends again. */
function useFix(entry, queue) {
  const navigation = useNavigation();
  const show = useOverlay();
  const form = useOffered('records').find(({ resource }) => resource === entry.resource)?.form;

  return async function fix() {
    if (entry.refusal.conflicts) {
      const mine = await show((close) => <ConflictSheet entry={entry} onClose={close} />);
      return mine && queue.settleConflict(entry, mine);
    }
    const hasForm = form && (entry.action === 'create' || (entry.action === 'edit' && entry.refusal.fields));
    return hasForm ? navigation.navigate(form, { id: entry.recordId, ...entry.parent }) : queue.correct(entry, {});
  };
}

export default function EntryCard({ entry }) {
  const { t, field, moment } = useWords();
  const { edits, photos } = useWorkspace();
  const confirm = useConfirm();
  const { action, refusal } = entry;
  const queue = action === 'photo' ? photos : edits;
  const [fix] = useAction(useFix(entry, queue));
  const [discard] = useAction(async () => {
    const ownPhotos = photos.entries().filter(({ recordId }) => recordId === entry.recordId);
    const count = action === 'create' ? orphansOf(entry, edits.entries()).length + ownPhotos.length : 0;
    const text = count > 0 ? t('sync.discardWith', { count }) : t('sync.discardText');
    if (await confirm({ title: t('sync.discardTitle'), text, confirm: t('sync.discard') })) await queue.discard(entry);
  });

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile round icon={ICONS[action]} tone={refusal ? 'red' : 'orange'} />
        <Stack gap="hair" grow>
          <Text as="name">{entry.label}</Text>
          <Text as="detail" ink="text">
            {t(`sync.actions.${action}`, { fields: Object.keys(entry.shown).map(field).join(', ') })}
          </Text>
          <Row wrap justify="space-between">
            <Text as="caption">{moment(entry.queuedAt)}</Text>
            <SyncPill record={{ sync: refusal ? 'refused' : 'pending' }} />
          </Row>
        </Stack>
      </Row>
      {refusal ? (
        <>
          <Notice tone="red" text={describeFailure(refusal).message} />
          <Row>
            <Button small grow kind="outline" tone="red" title={t('sync.discard')} onPress={discard} />
            <Button small grow title={t('sync.fix')} onPress={fix} />
          </Row>
        </>
      ) : null}
    </Card>
  );
}
