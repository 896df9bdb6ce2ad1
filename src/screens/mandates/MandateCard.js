import { useNavigation } from '@react-navigation/native';
import { numberOf } from '@linteau/core/mandates.js';
import { Card, Pill, Row, Stack, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

const STATUS_TONES = { active: 'green', upcoming: 'blue', expired: 'grey', cancelled: 'red' };

export function MandateStatusPill({ mandate: { status } }) {
  const { label } = useWords();
  return <Pill tone={STATUS_TONES[status]} text={label('mandateStatus', status)} />;
}

export default function MandateCard({ mandate }) {
  const { t, label, date, priceOf } = useWords();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.push('Mandate', { id: mandate.id })}>
      <Row>
        <Text as="section" ink="brand" grow>
          {t('mandates.number', { number: numberOf(mandate) })}
        </Text>
        <Pill tone="gold" text={label('mandateKind', mandate.kind)} />
        <MandateStatusPill mandate={mandate} />
      </Row>
      <Stack gap="hair">
        {mandate.formerNumber ? <Text as="caption">{t('mandates.formerRegister')}</Text> : null}
        <Text as="strong" lines={2}>
          {mandate.sellers.map(({ name }) => name).join(', ')}
        </Text>
        <Text as="detail" lines={2}>
          {mandate.propertyAddress}
        </Text>
      </Stack>
      <Row wrap justify="space-between">
        <Text as="caption">{`${date(mandate.startDate)} – ${date(mandate.endDate)}`}</Text>
        <Text as="control">{priceOf(mandate)}</Text>
      </Row>
    </Card>
  );
}
