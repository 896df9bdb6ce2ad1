import { nextStatesOf } from '@linteau/core/sharing/viewingRequests.js';
import {
  Body,
  Card,
  ListRow,
  RecordScreen,
  RowGroup,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useWorkspace } from '../../../queries/session.js';
import { useViewingRequest } from '../../../queries/sharing.js';
import LinkRows from '../../tasks/LinkRows.js';
import { ColleagueRow } from '../Holder.js';
import RequestActions from './RequestActions.js';
import { RequestPill, sideOf } from './RequestRows.js';

function Words({ title, text }) {
  if (!text) return null;
  return (
    <Stack gap="hair">
      <Text as="label">{title}</Text>
      <Text selectable>{text}</Text>
    </Stack>
  );
}

export default function RequestScreen({ navigation, route }) {
  const { t, field, moment, titleOf } = useWords();
  const { refresh } = useWorkspace();
  const title = t('viewingRequests.one');
  return (
    <RecordScreen query={useViewingRequest(route.params.id)} title={title}>
      {(request) => (
        <Screen
          title={title}
          subtitle={sideOf(request, t)}
          footer={nextStatesOf(request).length > 0 ? <RequestActions request={request} /> : null}
        >
          <Body onRefresh={refresh}>
            <Card>
              <RequestPill request={request} />
              <Text as="title" ink="brand">
                {moment(request.start)}
              </Text>
              <Words title={t('viewingRequests.message')} text={request.note} />
              <Words title={field('reply')} text={request.reply} />
            </Card>
            <LinkRows record={request}>
              <ListRow
                icon="home-outline"
                tone="blue"
                title={titleOf(request.listing)}
                detail={[request.listing.city, request.listing.reference].filter(Boolean).join(' · ')}
                onPress={() =>
                  navigation.push(request.received ? 'Property' : 'SharedListing', { id: request.propertyId })
                }
              />
            </LinkRows>
            <Section title={t('viewingRequests.askedBy')}>
              <RowGroup>
                <ColleagueRow colleague={request.asker} />
              </RowGroup>
            </Section>
          </Body>
        </Screen>
      )}
    </RecordScreen>
  );
}
