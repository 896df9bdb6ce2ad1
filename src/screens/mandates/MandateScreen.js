import { feeOf, numberOf } from '@linteau/core/mandates.js';
import { canEdit } from '@linteau/core/permissions.js';
import { Avatar, Body, Card, Facts, ListRow, Notice, RecordScreen, RowGroup, Screen } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMandate } from '../../queries/mandates.js';
import { useMe } from '../../queries/session.js';
import MandateActions from './MandateActions.js';
import { MandateStatusPill } from './MandateCard.js';
import RegisterLines from './RegisterLines.js';

function MandatePage({ mandate, navigation }) {
  const { t, field, label, date, day, moment, money, percent, priceOf } = useWords();
  const context = mandate.transaction;
  const editable = canEdit(useMe().member, mandate) && !mandate.cancelledAt;

  return (
    <Screen
      title={t('mandates.numbered', { number: numberOf(mandate) })}
      actions={<MandateStatusPill mandate={mandate} />}
    >
      <Body>
        {mandate.cancelledAt ? (
          <Notice
            tone="red"
            text={t('mandates.cancelledOn', { date: day(mandate.cancelledAt), reason: mandate.cancelReason })}
          />
        ) : null}
        <RowGroup>
          <ListRow
            icon="home-outline"
            tone="blue"
            title={`${label('propertyType', mandate.propertyType)} · ${mandate.propertyReference}`}
            detail={mandate.propertyAddress}
            onPress={() => navigation.push('Property', { id: mandate.propertyId })}
          />
          {mandate.sellers.map(({ contactId, name, postalAddress }) => (
            <ListRow
              key={contactId}
              leading={<Avatar name={name} />}
              title={name}
              detail={postalAddress ?? t('parties.seller', { context })}
              onPress={() => navigation.push('Contact', { id: contactId })}
            />
          ))}
        </RowGroup>
        <Card>
          <Facts
            facts={[
              [field('kind'), `${label('transaction', mandate.transaction)} · ${label('mandateKind', mandate.kind)}`],
              [field('startDate'), date(mandate.startDate, 'long')],
              [field('endDate'), date(mandate.endDate, 'long')],
              [field('price'), priceOf(mandate)],
              [field('feePct'), `${percent(mandate.feePct)} · ${money(feeOf(mandate))}`],
              [field('feePayer'), t(`parties.${mandate.feePayer}`, { context })],
              [t('mandates.enteredOn'), moment(mandate.createdAt)],
              [t('mandates.enteredBy'), mandate.authorName],
            ]}
          />
        </Card>
        {editable ? <MandateActions mandate={mandate} /> : null}
        {mandate.formerNumber ? (
          <Notice text={t('mandates.formerRegisterText')} />
        ) : (
          <RegisterLines mandate={mandate} />
        )}
      </Body>
    </Screen>
  );
}

export default function MandateScreen({ navigation, route }) {
  const { t } = useWords();
  return (
    <RecordScreen query={useMandate(route.params.id)} title={t('mandates.one')}>
      {(mandate) => <MandatePage mandate={mandate} navigation={navigation} />}
    </RecordScreen>
  );
}
