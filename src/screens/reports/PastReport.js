import {
  Button,
  Card,
  ListRow,
  Pill,
  Row,
  RowGroup,
  Sheet,
  toast,
  useAction,
  useOverlay,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOpenRecord } from '../../navigation/offered.js';
import { useSend } from '../../queries/useSend.js';
import { asSentence, CHANNEL_LOOKS } from '../messages/looks.js';
import { StatusPill } from '../messages/MessageCard.js';
import ReportContent, { usePeriodText } from './ReportContent.js';

export const isUnsent = ({ recipients }) => recipients.some(({ problem }) => problem);

/** Closes with `{messageId}`, a message to open, or `{byLetter}`. */
function ReportSheet({ report, onClose }) {
  const { t, label } = useWords();
  const periodText = usePeriodText();
  return (
    <Sheet
      title={t('reports.title')}
      subtitle={periodText(report)}
      onClose={onClose}
      footer={
        isUnsent(report) ? (
          <Button
            icon={CHANNEL_LOOKS.letter.icon}
            title={t('reports.byLetter')}
            onPress={() => onClose({ byLetter: true })}
          />
        ) : null
      }
    >
      <RowGroup>
        {report.recipients.map((seller) => (
          <ListRow
            key={seller.contactId}
            {...(seller.problem ? { icon: 'ban-outline', tone: 'red' } : CHANNEL_LOOKS[seller.channel])}
            title={seller.name}
            detail={seller.problem ? asSentence(seller.problem) : label('channel', seller.channel)}
            trailing={seller.status ? <StatusPill message={seller} /> : null}
            onPress={seller.messageId ? () => onClose(seller) : undefined}
          />
        ))}
      </RowGroup>
      <Card>
        <ReportContent report={report} />
      </Card>
    </Sheet>
  );
}

export function useReportSheet() {
  const { t } = useWords();
  const show = useOverlay();
  const send = useSend();
  const openRecord = useOpenRecord();
  return useAction(async (report) => {
    const { messageId, byLetter } = (await show((close) => <ReportSheet report={report} onClose={close} />)) ?? {};
    if (messageId) openRecord('messages', messageId);
    if (byLetter)
      await send('POST', `/seller-reports/${report.id}/letters`).then(() =>
        toast.done(t('letters.added', { count: 1 })),
      );
  })[0];
}

export default function PastReport({ report, onPress }) {
  const { t } = useWords();
  const periodText = usePeriodText();
  const [seller] = report.recipients;
  return (
    <Card flush>
      <ListRow
        icon="stats-chart-outline"
        tone="gold"
        title={periodText(report)}
        detail={`${t(report.auto ? 'reports.automatic' : 'reports.byHand')} · ${t('reports.viewings', { count: report.viewings })}`}
        onPress={() => onPress(report)}
      >
        <Row>
          {isUnsent(report) || !seller?.status ? (
            <Pill tone="red" text={t('reports.notSent')} />
          ) : (
            <StatusPill message={seller} />
          )}
        </Row>
      </ListRow>
    </Card>
  );
}
