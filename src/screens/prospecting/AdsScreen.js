import { useState } from 'react';
import { isManager } from '@linteau/core/permissions.js';
import { PROPERTY_TYPES } from '@linteau/core/properties/schemas.js';
import { AD_STATES } from '@linteau/core/prospecting/ads.js';
import {
  AddButton,
  Card,
  Chip,
  ChipStrip,
  IconButton,
  RecordList,
  Screen,
  SearchBox,
  useChoose,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useAds } from '../../queries/ads.js';
import { useMe } from '../../queries/session.js';
import { useTeam } from '../../queries/team.js';
import AdRow from './AdRow.js';
import { AD_LOOK, FEED_LOOK } from './looks.js';

function Filters({ filters, onChange }) {
  const { t, field, options } = useWords();
  const choose = useChoose();
  const team = useTeam();

  function menu(name, title, choices) {
    const value = filters[name];
    async function pick() {
      const chosen = await choose({ title, value, options: [{ label: t('common.all') }, ...choices] });
      if (chosen) onChange({ [name]: chosen.value });
    }
    const label = choices.find((choice) => choice.value === value)?.label ?? title;
    return <Chip role="button" menu label={label} on={Boolean(value)} onPress={pick} />;
  }
  const toggle = (name, icon, label) => (
    <Chip
      role="checkbox"
      icon={icon}
      label={label}
      on={Boolean(filters[name])}
      onPress={() => onChange({ [name]: !filters[name] || undefined })}
    />
  );

  return (
    <ChipStrip>
      {menu('assigneeId', field('memberId'), team.options)}
      {menu('type', field('type'), options('propertyType', PROPERTY_TYPES))}
      {toggle('priceDropped', 'trending-down', t('prospecting.priceDrop'))}
      {toggle('hasTwin', 'copy-outline', t('prospecting.twin'))}
    </ChipStrip>
  );
}

export default function AdsScreen({ navigation, route }) {
  const { t } = useWords();
  const { member } = useMe();
  const [q, setQ] = useState();
  const filters = { ...route.params, q };
  const add = () => navigation.navigate('PrivateAdForm');
  const tabs = [undefined, ...AD_STATES].map((value) => ({ value, label: t(`prospecting.tabs.${value ?? 'all'}`) }));

  return (
    <Screen
      title={t('prospecting.title')}
      actions={
        <>
          {isManager(member) ? (
            <IconButton
              icon={FEED_LOOK.icon}
              label={t('adFeeds.title')}
              onPress={() => navigation.navigate('AdFeeds')}
            />
          ) : null}
          <AddButton label={t('prospecting.newLead')} onPress={add} />
        </>
      }
      tabs={{ options: tabs, value: filters.state, onChange: (state) => navigation.setParams({ state }) }}
      tools={
        <>
          <SearchBox placeholder={t('prospecting.search')} onSearch={setQ} />
          <Filters filters={filters} onChange={navigation.setParams} />
        </>
      }
    >
      <RecordList
        query={useAds(filters)}
        filtered={Object.values(filters).some(Boolean)}
        empty={{
          ...AD_LOOK,
          title: t('prospecting.empty'),
          hint: t('prospecting.emptyHint'),
          action: { title: t('prospecting.newLead'), onPress: add },
        }}
        renderRow={(ad) => (
          <Card flush>
            <AdRow ad={ad} />
          </Card>
        )}
      />
    </Screen>
  );
}
