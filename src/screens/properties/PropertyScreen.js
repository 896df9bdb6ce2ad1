import { canEdit } from '@linteau/core/permissions.js';
import {
  Body,
  Button,
  Card,
  Divider,
  EditButton,
  Pill,
  QuickActions,
  RecordScreen,
  Row,
  RowGroup,
  Screen,
  Stack,
  SyncPill,
  Text,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOfferedParts } from '../../navigation/offered.js';
import OfferedTabs from '../../navigation/OfferedTabs.js';
import { useProperty } from '../../queries/properties.js';
import { useMe, useWorkspace } from '../../queries/session.js';
import PhotoStrip from '../photos/PhotoStrip.js';
import LocationRow from './LocationRow.js';
import MandateRow from './MandateRow.js';
import PropertyHeadline from './PropertyHeadline.js';
import StatusButton from './StatusButton.js';
import StatusPill from './StatusPill.js';
import { useNextStep } from './useNextStep.js';

function Summary({ property, editable }) {
  const { label } = useWords();
  const actions = useOfferedParts('propertyActions', { property }, property);
  return (
    <Card>
      <PropertyHeadline property={property} />
      <Row wrap justify="space-between">
        <Row wrap gap="xs">
          <Pill tone="navy" text={label('transaction', property.transaction)} />
          <StatusPill property={property} />
          <SyncPill record={property} />
        </Row>
        {editable ? <StatusButton property={property} /> : null}
      </Row>
      {actions.length > 0 ? (
        <>
          <Divider />
          <QuickActions>{actions}</QuickActions>
        </>
      ) : null}
    </Card>
  );
}

function NextStep({ hint, ...button }) {
  return (
    <>
      {hint ? (
        <Text as="caption" align="center" lines={2}>
          {hint}
        </Text>
      ) : null}
      <Button {...button} />
    </>
  );
}

function PropertyPage({ property, navigation }) {
  const { label } = useWords();
  const { refresh } = useWorkspace();
  const editable = canEdit(useMe().member, property);
  const shared = { property, editable };
  const rows = useOfferedParts('propertyRows', shared, property);
  const nextStep = useNextStep(property);

  return (
    <Screen
      title={label('propertyType', property.type)}
      subtitle={[property.reference, property.city].filter(Boolean).join(' · ')}
      actions={
        editable ? <EditButton onPress={() => navigation.navigate('PropertyForm', { id: property.id })} /> : null
      }
      footer={nextStep ? <NextStep {...nextStep} /> : null}
    >
      <Body onRefresh={refresh}>
        <Stack>
          <PhotoStrip {...shared} />
          <Summary {...shared} />
          <RowGroup>
            <MandateRow {...shared} />
            <LocationRow {...shared} />
            {rows}
          </RowGroup>
        </Stack>
        <OfferedTabs of="propertyTabs" record={property} paneProps={shared} />
      </Body>
    </Screen>
  );
}

export default function PropertyScreen({ navigation, route }) {
  const { field } = useWords();
  return (
    <RecordScreen query={useProperty(route.params.id)} title={field('propertyId')}>
      {(property) => <PropertyPage property={property} navigation={navigation} />}
    </RecordScreen>
  );
}
