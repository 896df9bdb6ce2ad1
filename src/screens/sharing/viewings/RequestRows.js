import { useNavigation } from '@react-navigation/native';
import { Card, ListRow, Pill, RecordList, Row, RowGroup, Section, Text } from '../../../components/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useRequestsOfListing, useViewingRequests } from '../../../queries/sharing.js';
import { REQUEST_TONES, VIEWING_LOOK } from '../looks.js';

export const sideOf = ({ received, otherAgencyName: name }, t) =>
  t(received ? 'viewingRequests.from' : 'viewingRequests.to', { name });

export function RequestPill({ request: { state } }) {
  const { label } = useWords();
  return (
    <Row>
      <Pill tone={REQUEST_TONES[state]} text={label('viewingRequestState', state)} />
    </Row>
  );
}

function RequestRow({ request, detail, caption }) {
  const { moment } = useWords();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={request.received ? 'arrow-down' : 'arrow-up'}
      tone={request.received ? 'purple' : VIEWING_LOOK.tone}
      title={moment(request.start)}
      onPress={() => navigation.push('ViewingRequest', { id: request.id })}
    >
      <Text as="detail" ink="text" lines={1}>
        {detail}
      </Text>
      {caption ? (
        <Text as="caption" lines={2}>
          {caption}
        </Text>
      ) : null}
      <RequestPill request={request} />
    </ListRow>
  );
}

export function RequestList() {
  const { t, titleOf } = useWords();
  return (
    <RecordList
      query={useViewingRequests()}
      empty={{ ...VIEWING_LOOK, title: t('viewingRequests.empty'), hint: t('viewingRequests.emptyHint') }}
      renderRow={(request) => (
        <Card flush>
          <RequestRow request={request} detail={titleOf(request.listing)} caption={sideOf(request, t)} />
        </Card>
      )}
    />
  );
}

export function RequestsOfListing({ propertyId }) {
  const { t } = useWords();
  const { data: requests = [] } = useRequestsOfListing(propertyId);
  if (requests.length === 0) return null;
  return (
    <Section title={t('viewingRequests.yours')}>
      <RowGroup>
        {requests.map((request) => (
          <RequestRow
            key={request.id}
            request={request}
            detail={request.contact?.name ?? request.asker.displayName}
            caption={request.reply}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
