import { useNavigation } from '@react-navigation/native';
import { needsSorting } from '@linteau/core/enquiries/enquiries.js';
import { Card, Pill, Press, Row, Stack, SyncPill, Text } from '../../components/index.js';
import { useDuration } from '../../i18n/useDuration.js';
import { useWords } from '../../i18n/useWords.js';
import { useNow } from '../../lib/useNow.js';
import EnquiryActions from './EnquiryActions.js';

const MINUTE_MS = 60_000;
const LATE_MINUTES = 60;

/** How long a new enquiry has waited, or else its state. */
export function WaitPill({ enquiry: { state, createdAt } }) {
  const { label } = useWords();
  const duration = useDuration();
  const now = Date.parse(useNow(MINUTE_MS));

  if (state !== 'new')
    return <Pill tone={state === 'answered' ? 'green' : 'grey'} text={label('enquiryState', state)} />;
  const minutes = (now - Date.parse(createdAt)) / MINUTE_MS;
  return <Pill icon="time-outline" tone={minutes > LATE_MINUTES ? 'red' : 'orange'} text={duration(minutes)} />;
}

export default function EnquiryCard({ enquiry }) {
  const { t, label, titleOf } = useWords();
  const navigation = useNavigation();
  const { id, name, contact, property, source, sourceName, message } = enquiry;

  return (
    <Card>
      <Press onPress={() => navigation.push('Enquiry', { id })}>
        <Stack gap="hair">
          <Row>
            <Text as="name" lines={1} grow>
              {needsSorting(enquiry) ? t('enquiries.unsorted') : (name ?? contact?.name)}
            </Text>
            <WaitPill enquiry={enquiry} />
          </Row>
          <Text as="detail" lines={1}>
            {[sourceName ?? label('enquirySource', source), property && titleOf(property)].filter(Boolean).join(' · ')}
          </Text>
          {message ? <Text lines={2}>{message.slice(0, 300).replace(/\s+/g, ' ')}</Text> : null}
          <SyncPill record={enquiry} />
        </Stack>
      </Press>
      {enquiry.state === 'new' ? <EnquiryActions enquiry={enquiry} /> : null}
    </Card>
  );
}
