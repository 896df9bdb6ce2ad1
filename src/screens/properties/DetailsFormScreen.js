import { useState } from 'react';
import { propertyInput } from '@linteau/core/properties/schemas.js';
import { Card, RecordScreen } from '../../components/index.js';
import { FormScreen, useRecordForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { PROPERTY, useProperty } from '../../queries/properties.js';
import { SECTION_FIELDS } from './DetailFields.js';
import { sectionsOf } from './detailSections.js';
import PropertyFormScreen from './PropertyFormScreen.js';

const sectionHolding = (property, field) => sectionsOf(property).find(({ fields }) => fields.includes(field))?.name;

function DetailsForm({ property, first }) {
  const { t, titleOf } = useWords();
  const form = useRecordForm({ kind: PROPERTY, record: property, schema: propertyInput });
  const [section, setSection] = useState(first);
  const faulty = sectionHolding(property, Object.keys(form.failure?.fields ?? {})[0]);
  if (faulty && faulty !== section) setSection(faulty);
  const Fields = SECTION_FIELDS[section];

  return (
    <FormScreen
      form={form}
      title={t('details.title')}
      subtitle={titleOf(property)}
      tabs={{
        options: sectionsOf(property).map(({ name }) => ({ value: name, label: t(`details.sections.${name}`) })),
        value: section,
        onChange: setSection,
      }}
    >
      <Card>
        <Fields form={form} />
      </Card>
    </FormScreen>
  );
}

/** Opens on the section that holds `field`, or on the main form if that is where the field is. */
export default function DetailsFormScreen({ navigation, route }) {
  const { t } = useWords();
  const { id, field = 'title' } = route.params;
  return (
    <RecordScreen query={useProperty(id)} title={t('details.title')}>
      {(property) =>
        sectionHolding(property, field) ? (
          <DetailsForm property={property} first={sectionHolding(property, field)} />
        ) : (
          <PropertyFormScreen navigation={navigation} route={route} />
        )
      }
    </RecordScreen>
  );
}
