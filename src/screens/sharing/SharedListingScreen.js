import {
  Body,
  Button,
  EmptyState,
  InlineList,
  Pill,
  RecordScreen,
  Screen,
  Section,
  Stack,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMatches } from '../../queries/matches.js';
import { useWorkspace } from '../../queries/session.js';
import { useSharedListing } from '../../queries/sharing.js';
import MatchCard from '../matches/MatchCard.js';
import { NO_MATCHES } from '../matches/MatchLists.js';
import Holder from './Holder.js';
import { Cover, Description, Headline, Place } from './ListingParts.js';
import { SHARING_LOOK, VIEWING_LOOK } from './looks.js';
import { RequestsOfListing } from './viewings/RequestRows.js';

function ListingPage({ listing, navigation }) {
  const { t, label } = useWords();
  const { refresh } = useWorkspace();
  const about = { propertyId: listing.id };
  const context = listing.transaction;
  const canAsk = listing.through.kind !== 'outside';
  return (
    <Screen
      title={label('propertyType', listing.type)}
      subtitle={[listing.reference, listing.city].filter(Boolean).join(' · ')}
      actions={<Pill icon="lock-closed-outline" text={t('sharing.readOnly')} />}
      footer={
        canAsk ? (
          <Button
            icon={VIEWING_LOOK.icon}
            title={t('viewingRequests.ask')}
            onPress={() => navigation.navigate('ViewingRequestForm', about)}
          />
        ) : null
      }
    >
      <Body onRefresh={refresh}>
        <Stack>
          <Cover listing={listing} />
          <Headline listing={listing} />
        </Stack>
        {canAsk ? <RequestsOfListing {...about} /> : null}
        <Holder listing={listing} />
        <Description listing={listing} />
        <Place listing={listing} />
        <Section title={t('sharing.yourBuyers', { context })}>
          <InlineList
            query={useMatches(about)}
            empty={{ ...NO_MATCHES, title: t('matches.noBuyers', { context }), hint: t('sharing.noBuyersHint') }}
            renderRow={(match) => <MatchCard match={match} shows="buyer" />}
          />
        </Section>
      </Body>
    </Screen>
  );
}

export default function SharedListingScreen({ navigation, route }) {
  const { t } = useWords();
  const query = useSharedListing(route.params.id);
  if (query.isGone)
    return (
      <Screen title={t('sharing.one')}>
        <EmptyState icon={SHARING_LOOK.icon} tone="grey" title={t('sharing.gone')} hint={t('sharing.goneHint')} />
      </Screen>
    );
  return (
    <RecordScreen query={query} title={t('sharing.one')}>
      {(listing) => <ListingPage listing={listing} navigation={navigation} />}
    </RecordScreen>
  );
}
