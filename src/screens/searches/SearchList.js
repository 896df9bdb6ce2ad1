import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  FactChips,
  Icon,
  InlineList,
  Row,
  Section,
  Stack,
  SyncPill,
  Text,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useSearches } from '../../queries/contacts.js';

function budgetKey({ minPrice, maxPrice }) {
  if (minPrice) return maxPrice ? 'between' : 'from';
  return maxPrice ? 'upTo' : 'any';
}

function SearchCard({ search, onPress }) {
  const { t, label, field, money, number, rooms, surface } = useWords();
  const types = search.types.map((type) => label('propertyType', type)).join(', ') || t('searches.anyType');
  const facts = [
    search.minRooms && t('searches.atLeast', { what: rooms(search.minRooms) }),
    search.minSurface && t('searches.atLeast', { what: surface(search.minSurface) }),
    search.areas.length && t('searches.areaCount', { count: search.areas.length }),
    search.radiusKm &&
      [search.centerLabel, t('searches.withinKm', { km: number(search.radiusKm) })].filter(Boolean).join(' '),
    ...['onlyInAreas', 'onlyWithinBudget'].filter((name) => search[name]).map(field),
  ];
  return (
    <Card onPress={onPress}>
      <Row>
        <Stack gap="hair" grow>
          <Text as="label">{`${label('searchTransaction', search.transaction)} · ${types}`}</Text>
          <Text as="name">
            {t(`searches.budget.${budgetKey(search)}`, {
              min: money(search.minPrice ?? 0),
              max: money(search.maxPrice ?? 0),
            })}
          </Text>
        </Stack>
        {onPress ? <Icon name="chevron-forward" size={18} ink="muted" /> : null}
      </Row>
      {facts.some(Boolean) ? <FactChips facts={facts} /> : null}
      <SyncPill record={search} />
    </Card>
  );
}

export default function SearchList({ contact, editable }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const query = useSearches(contact.id);
  const open = (id) => navigation.navigate('SearchForm', { contactId: contact.id, id });
  const add = { title: t('searches.add'), onPress: () => open() };

  return (
    <Section
      title={t('searches.title')}
      action={
        editable && query.data?.length > 0 ? (
          <Button small kind="plain" icon="add" {...add} title={t('common.add')} label={add.title} />
        ) : null
      }
    >
      <InlineList
        query={query}
        empty={{
          compact: true,
          icon: 'search-outline',
          title: t('searches.empty'),
          hint: t('searches.emptyHint'),
          action: editable ? add : null,
        }}
        renderRow={(search) => <SearchCard search={search} onPress={editable ? () => open(search.id) : undefined} />}
      />
    </Section>
  );
}
