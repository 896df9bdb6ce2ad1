import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isCommitted, ROW_OUTCOMES, rowsSeen } from '@linteau/core/imports.js';
import { Button, Press, ProgressBar, Row, Stack, StepCard, Text } from '../../components/index.js';
import { radius, space, tone as tones } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import { isRunning } from '../../queries/imports.js';
import { useDownload } from '../../queries/useDownload.js';
import { OUTCOME_TONES } from './looks.js';

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '28%',
    alignItems: 'center',
    gap: space.hair,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
  },
});

function OutcomeTile({ job, outcome }) {
  const { t, number } = useWords();
  const navigation = useNavigation();
  const tone = job[outcome] > 0 ? OUTCOME_TONES[outcome] : 'grey';
  const title = t(`imports.outcomes.${outcome}`, { count: job[outcome] });
  return (
    <Press
      label={`${title}, ${number(job[outcome])}`}
      onPress={() => navigation.navigate('ImportRows', { id: job.id, outcome })}
      style={[styles.tile, { backgroundColor: tones[tone].tint }]}
    >
      <Text as="title" ink={tone} lines={1}>
        {number(job[outcome])}
      </Text>
      <Text as="label" ink={tone} align="center">
        {title}
      </Text>
    </Press>
  );
}

function Progress({ text, done, total }) {
  return (
    <Stack gap="xs">
      <ProgressBar share={total > 0 ? done / total : 0} label={text} />
      <Text as="caption">{text}</Text>
    </Stack>
  );
}

export default function RowsStep({ job }) {
  const { t } = useWords();
  const [download, downloading] = useDownload();
  const rows = { done: rowsSeen(job), total: job.rowCount };
  const { waiting, fetched, failed } = job.photos;
  const photos = { done: fetched, total: waiting + fetched + failed };
  return (
    <StepCard
      number={3}
      title={t(isCommitted(job) ? 'imports.steps.result' : 'imports.steps.preview')}
      done={job.state === 'done'}
    >
      {isRunning(job) ? <Progress {...rows} text={t(`imports.progress.${job.state}`, rows)} /> : null}
      <Row wrap align="stretch">
        {ROW_OUTCOMES.map((outcome) => (
          <OutcomeTile key={outcome} job={job} outcome={outcome} />
        ))}
      </Row>
      {job.state === 'ready' ? <Text as="detail">{t('imports.previewHint')}</Text> : null}
      {photos.total > 0 ? <Progress {...photos} text={t('imports.progress.photos', photos)} /> : null}
      {failed > 0 ? (
        <Text as="detail" ink="red">
          {t('imports.photosFailed', { count: failed })}
        </Text>
      ) : null}
      {job.rejected > 0 && !isRunning(job) ? (
        <Button
          kind="outline"
          small
          icon="download-outline"
          title={t('imports.downloadRejected')}
          busy={downloading}
          onPress={() =>
            download({
              url: `/imports/${job.id}/rejected.csv`,
              name: `${t('imports.rejectedFile')}.csv`,
              type: 'text/csv',
            })
          }
        />
      ) : null}
    </StepCard>
  );
}
