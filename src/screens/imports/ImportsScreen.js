import { awaitsRelease, isCommitted } from '@linteau/core/imports.js';
import { AddButton, Card, ListRow, Pill, RecordList, Row, Screen, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useImports } from '../../queries/imports.js';
import { IMPORT_LOOK, LIST_ICONS } from './looks.js';

const STATE_TONES = {
  checking: 'grey',
  ready: 'blue',
  importing: 'blue',
  unreleased: 'orange',
  done: 'green',
  failed: 'red',
};

function ImportCard({ job, onPress }) {
  const { t, label, moment } = useWords();
  const state = awaitsRelease(job) ? 'unreleased' : job.state;
  return (
    <Card flush>
      <ListRow
        icon={LIST_ICONS[job.kind]}
        tone="blue"
        title={job.fileName}
        detail={`${label('recordList', job.kind)} · ${moment(job.createdAt)}`}
        onPress={onPress}
      >
        <Row wrap>
          <Pill tone={STATE_TONES[state]} text={t(`imports.states.${state}`)} />
          {isCommitted(job) ? <Text as="caption">{t('imports.added', { count: job.imported })}</Text> : null}
        </Row>
      </ListRow>
    </Card>
  );
}

export default function ImportsScreen({ navigation }) {
  const { t } = useWords();
  const start = () => navigation.navigate('NewImport');
  return (
    <Screen title={t('imports.title')} actions={<AddButton label={t('imports.new')} onPress={start} />}>
      <RecordList
        query={useImports()}
        empty={{
          ...IMPORT_LOOK,
          title: t('imports.empty'),
          hint: t('imports.emptyHint'),
          action: { title: t('imports.new'), onPress: start },
        }}
        renderRow={(job) => <ImportCard job={job} onPress={() => navigation.navigate('Import', { id: job.id })} />}
      />
    </Screen>
  );
}
