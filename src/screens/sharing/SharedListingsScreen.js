import { useState } from 'react';
import { isManager } from '@linteau/core/permissions.js';
import { DIRECTIONS } from '@linteau/core/sharing/listings.js';
import {
  ClusterMap,
  IconButton,
  InlineList,
  RecordList,
  Screen,
  SearchBox,
  Sheet,
  useOverlay,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useMe } from '../../queries/session.js';
import { useSharedListings } from '../../queries/sharing.js';
import { SHARING_LOOK } from './looks.js';
import SharedCard from './SharedCard.js';
import SharedFilters from './SharedFilters.js';
import { RequestList } from './viewings/RequestRows.js';

const TABS = [...DIRECTIONS, 'viewings'];

function ListingsAtSpot({ filters, onClose }) {
  const { t } = useWords();
  return (
    <Sheet title={t('sharing.aroundHere')} onClose={onClose}>
      <InlineList
        query={useSharedListings(filters, { saved: false })}
        empty={{ ...SHARING_LOOK, title: t('common.noResults') }}
        renderRow={(listing) => <SharedCard listing={listing} onPress={() => onClose(listing)} />}
      />
    </Sheet>
  );
}

function Listings({ navigation, direction, filters, sort, showsMap }) {
  const { t } = useWords();
  const show = useOverlay();
  const { member } = useMe();
  const asked = { direction, ...filters };
  const query = useSharedListings({ ...asked, sort }, { enabled: !showsMap });
  const open = (listing) =>
    listing && navigation.navigate(direction === 'in' ? 'SharedListing' : 'Property', { id: listing.id });
  const openSpot = (bounds) =>
    show((close) => <ListingsAtSpot filters={{ ...asked, ...bounds }} onClose={close} />).then(open);

  if (showsMap) return <ClusterMap path="shared-listing-map" filters={asked} onPick={openSpot} />;
  return (
    <RecordList
      query={query}
      filtered={Object.values(filters).some(Boolean)}
      empty={{
        ...SHARING_LOOK,
        title: t(`sharing.empty.${direction}`),
        hint: t(`sharing.emptyHint.${direction}`),
        action: isManager(member) && { title: t('sharing.setUp'), onPress: () => navigation.navigate('Partners') },
      }}
      renderRow={(listing) => <SharedCard listing={listing} onPress={() => open(listing)} />}
    />
  );
}

export default function SharedListingsScreen({ navigation, route }) {
  const { t } = useWords();
  const { maps } = useDevice();
  const [q, setQ] = useState();
  const { tab = 'in', filters, sort, showsMap = false } = route.params ?? {};
  const hasListings = DIRECTIONS.includes(tab);

  return (
    <Screen
      title={t('sharing.title')}
      actions={
        <>
          {hasListings && maps.available ? (
            <IconButton
              icon={showsMap ? 'list' : 'map-outline'}
              label={t(showsMap ? 'properties.showList' : 'properties.showMap')}
              onPress={() => navigation.setParams({ showsMap: !showsMap })}
            />
          ) : null}
          {isManager(useMe().member) ? (
            <IconButton
              icon="people-outline"
              label={t('partners.title')}
              onPress={() => navigation.navigate('Partners')}
            />
          ) : null}
        </>
      }
      tabs={{
        options: TABS.map((value) => ({ value, label: t(`sharing.tabs.${value}`) })),
        value: tab,
        onChange: (chosen) => navigation.setParams({ tab: chosen }),
      }}
      tools={
        hasListings ? (
          <>
            <SearchBox placeholder={t('sharing.search')} onSearch={setQ} />
            <SharedFilters direction={tab} filters={filters} sort={sort} onChange={navigation.setParams} />
          </>
        ) : null
      }
    >
      {hasListings ? (
        <Listings
          key={tab}
          navigation={navigation}
          direction={tab}
          filters={{ ...filters, q }}
          sort={sort}
          showsMap={showsMap}
        />
      ) : (
        <RequestList />
      )}
    </Screen>
  );
}
