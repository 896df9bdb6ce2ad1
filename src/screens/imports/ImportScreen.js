import { useEffect, useRef } from 'react';
import { awaitsRelease, isCommitted, missingFields, rowsSeen } from '@linteau/core/imports.js';
import {
  Body,
  Button,
  IconButton,
  Notice,
  RecordScreen,
  Screen,
  Stack,
  StepCard,
  Text,
  useAction,
  useConfirm,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useImport } from '../../queries/imports.js';
import { useWorkspace } from '../../queries/session.js';
import { useSend } from '../../queries/useSend.js';
import ColumnsStep from './ColumnsStep.js';
import FileZone from './FileZone.js';
import RowsStep from './RowsStep.js';
import WaysOn from './WaysOn.js';

/** Lists read while the rows were going in lack some of them. */
function useRefreshWhenDone({ state }) {
  const workspace = useWorkspace();
  const previous = useRef(state);
  useEffect(() => {
    if (state === 'done' && previous.current !== state) workspace.refresh();
    previous.current = state;
  }, [state, workspace]);
}

function ImportPage({ job, refetch, navigation }) {
  const { t, label, moment } = useWords();
  const send = useSend();
  const confirm = useConfirm();
  useRefreshWhenDone(job);
  const agrees = (step) =>
    confirm({
      title: t(`imports.${step}.title`),
      text: t(`imports.${step}.text`, job),
      confirm: t(`imports.${step}.action`),
      tone: step === 'discard' ? 'red' : 'navy',
    });

  const step = isCommitted(job) ? awaitsRelease(job) && 'release' : 'commit';
  const [advance, busy] = useAction(async () => (await agrees(step)) && send('POST', `/imports/${job.id}/${step}`));
  const [discard] = useAction(async () => {
    if (!(await agrees('discard'))) return;
    await send('DELETE', `/imports/${job.id}`);
    navigation.goBack();
  });
  const canDiscard = !isCommitted(job) || (job.state === 'failed' && rowsSeen(job) === 0);
  const isBlocked = step === 'commit' && (missingFields(job).length > 0 || job.imported + job.merged === 0);
  const isRead = job.rowCount > 0;
  const waysOn = job.state === 'done' ? <WaysOn kind={job.kind} /> : null;

  return (
    <Screen
      title={t('imports.one')}
      subtitle={label('recordList', job.kind)}
      actions={
        canDiscard ? (
          <IconButton icon="trash-outline" tone="red" label={t('imports.discard.action')} onPress={discard} />
        ) : null
      }
      footer={
        step ? (
          <Button
            title={t(`imports.${step}.action`)}
            busy={busy || job.state === 'checking'}
            disabled={isBlocked}
            onPress={advance}
          />
        ) : (
          waysOn
        )
      }
    >
      <Body onRefresh={refetch}>
        <Stack>
          {job.error ? <Notice tone="red" text={job.error} /> : null}
          <StepCard number={1} title={t('imports.steps.file')} done={isRead}>
            <FileZone
              title={job.fileName}
              detail={isRead ? t('imports.rowCount', { count: job.rowCount }) : null}
              busy={!isRead && !job.error}
            />
          </StepCard>
          {isRead ? (
            <>
              <ColumnsStep job={job} refetch={refetch} />
              <RowsStep job={job} />
              <StepCard number={4} title={t('imports.steps.release')} done={Boolean(job.releasedAt)}>
                <Text as="detail">
                  {job.releasedAt ? t('imports.releasedOn', { moment: moment(job.releasedAt) }) : t('imports.promise')}
                </Text>
              </StepCard>
            </>
          ) : null}
        </Stack>
      </Body>
    </Screen>
  );
}

export default function ImportScreen({ navigation, route }) {
  const { t } = useWords();
  const query = useImport(route.params.id);
  return (
    <RecordScreen query={query} title={t('imports.one')}>
      {(job) => <ImportPage job={job} refetch={query.refetch} navigation={navigation} />}
    </RecordScreen>
  );
}
