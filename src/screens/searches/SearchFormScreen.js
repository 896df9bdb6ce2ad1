import { useState } from 'react';
import { isBuyer } from '@linteau/core/contacts.js';
import { criteriaInput } from '@linteau/core/criteria.js';
import { searchLike } from '@linteau/core/enquiries/enquiries.js';
import { canEdit } from '@linteau/core/permissions.js';
import { PROPERTY_TYPES, TRANSACTIONS } from '@linteau/core/properties/schemas.js';
import { Card, Notice, RecordScreen, Section } from '../../components/index.js';
import {
  ChoiceField,
  FieldRow,
  FormScreen,
  NumberField,
  SegmentedField,
  SwitchField,
  useRecordForm,
  useSave,
} from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { CONTACT, searchOf, useContact, useSearches } from '../../queries/contacts.js';
import { useProperty } from '../../queries/properties.js';
import { useMe } from '../../queries/session.js';
import PlaceFields from './PlaceFields.js';

function SearchForm({ contact, searches, id, like }) {
  const { t, options } = useWords();
  const [search] = useState(() => searches.find((candidate) => candidate.id === id));
  const save = useSave(searchOf(contact));
  const saveContact = useSave(CONTACT);
  const isOwn = canEdit(useMe().member, contact);
  const form = useRecordForm({
    kind: searchOf({ ...contact, kind: 'both' }),
    record: search,
    schema: criteriaInput,
    defaults: { transaction: 'sale', types: [], areas: [], ...(like && searchLike(like)) },
    // A seller who has a search is a buyer too.
    beforeSave: () => isBuyer(contact) || saveContact.edit(contact, { kind: 'both' }),
  });
  const removal = { title: t('searches.removeTitle'), text: t('searches.removeText'), run: () => save.remove(search) };

  return (
    <FormScreen
      form={form}
      title={t(search ? 'searches.edit' : 'searches.new')}
      subtitle={contact.name}
      removal={search ? removal : null}
    >
      {isOwn ? null : <Notice tone="orange" text={t('searches.ofColleague')} />}
      <Card>
        <SegmentedField name="transaction" options={options('searchTransaction', TRANSACTIONS)} />
        <ChoiceField
          name="types"
          multiple
          options={options('propertyType', PROPERTY_TYPES)}
          hint={t('searches.blankHint')}
        />
        <FieldRow>
          <NumberField name="minPrice" unit="€" />
          <NumberField name="maxPrice" unit="€" />
        </FieldRow>
        <FieldRow>
          <NumberField name="minRooms" />
          <NumberField name="minSurface" decimals unit="m²" />
        </FieldRow>
      </Card>
      <Section title={t('searches.where')}>
        <PlaceFields form={form} />
      </Section>
      <Card>
        <SwitchField name="onlyInAreas" hint={t('searches.onlyInAreasHint')} />
        <SwitchField name="onlyWithinBudget" hint={t('searches.onlyWithinBudgetHint')} />
      </Card>
    </FormScreen>
  );
}

export default function SearchFormScreen({ route }) {
  const { t } = useWords();
  const { id, contactId, likePropertyId } = route.params;
  const like = useProperty(likePropertyId);
  const contact = useContact(contactId);
  const searches = useSearches(contactId);
  const query = [contact, id && searches, likePropertyId && like].find((needed) => needed && !needed.data) ?? contact;
  return (
    <RecordScreen query={query} title={t('searches.title')}>
      {() => <SearchForm contact={contact.data} searches={searches.data ?? []} id={id} like={like.data} />}
    </RecordScreen>
  );
}
