import { useState } from 'react';
import { PROPERTY_STATUSES } from '@linteau/core/properties/schemas.js';
import { distanceKm } from '@linteau/core/geo.js';
import {
  AddButton,
  ClusterMap,
  IconButton,
  Notice,
  RecordList,
  Screen,
  SearchBox,
  useOverlay,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useProperties } from '../../queries/properties.js';
import SyncButton from '../sync/SyncButton.js';
import PropertyCard from './PropertyCard.js';
import PropertyFilters from './PropertyFilters.js';
import SpotSheet from './SpotSheet.js';

export default function PropertiesScreen({ navigation, route }) {
  const { t, number } = useWords();
  const { maps } = useDevice();
  const show = useOverlay();
  const [q, setQ] = useState();
  const [wantsMap, setWantsMap] = useState(false);
  const { status, mine, sort, near } = route.params ?? {};
  const filters = { status, mine, q, nearLat: near?.lat, nearLng: near?.lng };
  const showsMap = wantsMap && maps.available;
  const query = useProperties({ ...filters, sort }, { enabled: !showsMap });

  const add = () => navigation.navigate('PropertyForm');
  const open = (property) => property && navigation.navigate('Property', { id: property.id });
  const openSpot = (bounds) =>
    show((close) => <SpotSheet filters={{ ...filters, ...bounds }} onClose={close} />).then(open);
  const distanceTo = (property) =>
    near && property.lat !== null && `${number(Math.round(distanceKm(near, property) * 10) / 10)}\u00a0km`;

  return (
    <Screen
      title={t('properties.title')}
      actions={
        <>
          <SyncButton />
          <IconButton
            icon={wantsMap ? 'list' : 'map-outline'}
            label={t(wantsMap ? 'properties.showList' : 'properties.showMap')}
            onPress={() => setWantsMap(!wantsMap)}
          />
          <AddButton label={t('properties.new')} onPress={add} />
        </>
      }
      tabs={{
        options: [
          { label: t('common.all') },
          ...PROPERTY_STATUSES.map((value) => ({ value, label: t(`properties.tabs.${value}`) })),
        ],
        value: status,
        onChange: (chosen) => navigation.setParams({ status: chosen }),
      }}
      tools={
        <>
          <SearchBox placeholder={t('properties.search')} onSearch={setQ} />
          <PropertyFilters {...route.params} onChange={navigation.setParams} />
        </>
      }
    >
      {showsMap ? (
        <ClusterMap path="property-map" filters={filters} onPick={openSpot} />
      ) : (
        <RecordList
          query={query}
          header={wantsMap ? <Notice tone="grey" icon="map-outline" text={t('map.unavailable')} /> : null}
          filtered={Boolean(status || mine || q || near)}
          empty={{
            icon: 'home-outline',
            title: t('properties.empty'),
            hint: t('properties.emptyHint'),
            action: { title: t('properties.addFirst'), onPress: add },
          }}
          renderRow={(property) => (
            <PropertyCard property={property} note={distanceTo(property)} onPress={() => open(property)} />
          )}
        />
      )}
    </Screen>
  );
}
