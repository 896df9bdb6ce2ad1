import { useState } from 'react';
import { PROPERTY_STATUSES } from '@linteau/core/properties/schemas.js';
import { Button, Chip, ChipChoices, ChipStrip, RecordList, Screen, SearchBox } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useProperties } from '../../queries/properties.js';
import SyncButton from '../sync/SyncButton.js';
import PropertyCard from './PropertyCard.js';

export default function PropertiesScreen({ navigation, route }) {
  const { t, options } = useWords();
  const { status, mine } = route.params ?? {};
  const [q, setQ] = useState();
  const query = useProperties({ status, mine, q });
  const add = () => navigation.navigate('PropertyForm');

  return (
    <Screen
      title={t('properties.title')}
      actions={
        <>
          <SyncButton />
          <Button small icon="add" title={t('common.add')} label={t('properties.new')} onPress={add} />
        </>
      }
      tools={
        <>
          <SearchBox placeholder={t('properties.search')} onSearch={setQ} />
          <ChipStrip>
            <Chip
              role="checkbox"
              icon="person-outline"
              label={t('common.mine')}
              on={Boolean(mine)}
              onPress={() => navigation.setParams({ mine: !mine || undefined })}
            />
            <ChipChoices
              options={[{ label: t('common.all') }, ...options('propertyStatus', PROPERTY_STATUSES)]}
              value={status}
              onChange={(chosen) => navigation.setParams({ status: chosen })}
            />
          </ChipStrip>
        </>
      }
    >
      <RecordList
        query={query}
        filtered={Boolean(status || mine || q)}
        empty={{
          icon: 'home-outline',
          title: t('properties.empty'),
          hint: t('properties.emptyHint'),
          action: { title: t('properties.addFirst'), onPress: add },
        }}
        renderRow={(property) => (
          <PropertyCard property={property} onPress={() => navigation.navigate('Property', { id: property.id })} />
        )}
      />
    </Screen>
  );
}
