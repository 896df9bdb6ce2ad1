import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  EmptyState,
  InlineList,
  Loaded,
  Notice,
  Section,
  Stack,
  Text,
  toast,
  useAction,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useReportPreview, useSellerReports } from '../../queries/messages.js';
import { useSend } from '../../queries/useSend.js';
import { mandateFormOf } from '../mandates/mandateForm.js';
import PastReport, { isUnsent, useReportSheet } from './PastReport.js';
import ReportContent, { usePeriodText } from './ReportContent.js';

const LOOK = { icon: 'stats-chart-outline', tone: 'gold' };

function Preview({ propertyId, onUnsent }) {
  const { t, date } = useWords();
  const periodText = usePeriodText();
  const navigation = useNavigation();
  const send = useSend();
  const [sendNow, sending] = useAction(async () => {
    const report = await send('POST', '/seller-reports', { propertyId });
    if (isUnsent(report)) onUnsent(report);
    else toast.done(t('reports.sent'));
  });

  return (
    <Loaded query={useReportPreview(propertyId)} rows={2}>
      {(report) => (
        <Card>
          <Stack gap="hair">
            <Text as="name">{periodText(report)}</Text>
            <Text as="caption">{t('compose.to', { name: report.recipients.map(({ name }) => name).join(', ') })}</Text>
          </Stack>
          <ReportContent report={report} onOpen={(tab) => navigation.setParams({ tab })} />
          {report.recipients
            .filter(({ problem }) => problem)
            .map((seller) => (
              <Notice key={seller.contactId} tone="orange" text={t('reports.problem', seller)}>
                <Button
                  small
                  kind="outline"
                  tone="orange"
                  title={t('contacts.openExisting', seller)}
                  onPress={() => navigation.push('Contact', { id: seller.contactId })}
                />
              </Notice>
            ))}
          <Button
            icon="paper-plane-outline"
            title={t(report.recipients.every(({ problem }) => problem) ? 'reports.makeNow' : 'reports.sendNow')}
            busy={sending}
            onPress={sendNow}
          />
          {report.nextOn ? (
            <Text as="caption" align="center">
              {t('reports.next', { date: date(report.nextOn) })}
            </Text>
          ) : null}
        </Card>
      )}
    </Loaded>
  );
}

export default function ReportPane({ property, editable }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const openReport = useReportSheet();
  const context = property.transaction;
  const past = useSellerReports(property.id);
  return (
    <Stack gap="xl">
      {property.mandate ? (
        <Preview propertyId={property.id} onUnsent={openReport} />
      ) : (
        <EmptyState
          {...LOOK}
          title={t('reports.noSeller', { context })}
          hint={t('reports.noSellerHint', { context })}
          action={
            editable
              ? {
                  title: t('mandates.add'),
                  onPress: () => navigation.navigate(...mandateFormOf(property, { goesBack: true })),
                }
              : null
          }
        />
      )}
      {property.mandate || past.data?.length > 0 ? (
        <Section title={t('reports.past')}>
          <InlineList
            query={past}
            empty={{ ...LOOK, title: t('reports.none'), hint: t('reports.noneHint', { context }) }}
            renderRow={(report) => <PastReport report={report} onPress={openReport} />}
          />
        </Section>
      ) : null}
    </Stack>
  );
}
