import { useNavigation } from '@react-navigation/native';
import { canEdit } from '@linteau/core/permissions.js';
import { Body, Button, Card, Facts, ListRow, RecordScreen, Screen, Section, Text } from '../../components/index.js';
import { useValueText } from '../../i18n/useValueText.js';
import { useWords } from '../../i18n/useWords.js';
import { useProperty } from '../../queries/properties.js';
import { useMe } from '../../queries/session.js';
import { sectionsOf } from './detailSections.js';

const isProse = (name) => /^(title|description)/.test(name);

function DetailSection({ property, name, fields }) {
  const { t, field } = useWords();
  const navigation = useNavigation();
  const valueText = useValueText('properties');
  const known = fields.filter((key) => property[key] !== null && property[key].length !== 0);
  const title = t(`details.sections.${name}`);
  const edit = () => navigation.navigate('PropertyDetailsForm', { id: property.id, field: fields[0] });

  return (
    <Section
      title={title}
      action={
        canEdit(useMe().member, property) ? (
          <Button small kind="plain" title={t('common.edit')} label={`${t('common.edit')}, ${title}`} onPress={edit} />
        ) : null
      }
    >
      <Card>
        {known.filter(isProse).map((key) => (
          <Text key={key} as={key.startsWith('title') ? 'name' : 'body'} selectable>
            {property[key]}
          </Text>
        ))}
        {known.length > 0 ? (
          <Facts
            facts={known.filter((key) => !isProse(key)).map((key) => [field(key), valueText(key, property[key])])}
          />
        ) : (
          <Text as="detail">{t('details.blank')}</Text>
        )}
      </Card>
    </Section>
  );
}

export function DetailsRow({ property }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const contents = sectionsOf(property).map(({ name }) => t(`details.sections.${name}`));
  return (
    <ListRow
      icon="list-outline"
      tone="blue"
      title={t('details.title')}
      detail={contents.join(' · ')}
      onPress={() => navigation.push('PropertyDetails', { id: property.id })}
    />
  );
}

export default function DetailsScreen({ route }) {
  const { t, titleOf } = useWords();
  return (
    <RecordScreen query={useProperty(route.params.id)} title={t('details.title')}>
      {(property) => (
        <Screen title={t('details.title')} subtitle={titleOf(property)}>
          <Body>
            {sectionsOf(property).map(({ name, fields }) => (
              <DetailSection key={name} property={property} name={name} fields={fields} />
            ))}
          </Body>
        </Screen>
      )}
    </RecordScreen>
  );
}
