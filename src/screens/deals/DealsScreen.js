import { useState } from 'react';
import { DEAL_DATES, DEAL_STATES } from '@linteau/core/deals/deals.js';
import { Card, ListRow, Pill, RecordList, Row, Screen, SyncPill, Tabs, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDeals } from '../../queries/deals.js';
import { useTodayDate } from '../../queries/session.js';
import { DEAL_LOOK, DEAL_TONES } from './looks.js';

function DealCard({ deal, onPress }) {
  const { t, field, date, money, titleOf } = useWords();
  const today = useTodayDate();
  const step =
    deal.state === 'completed' ? 'deedDate' : DEAL_DATES.find((name) => deal.state === 'open' && deal[name] >= today);
  return (
    <Card flush>
      <ListRow {...DEAL_LOOK} title={titleOf(deal.property)} detail={deal.contact.name} onPress={onPress}>
        <Text as="control">{t('deals.priceAndFee', { price: money(deal.price), fee: money(deal.fee) })}</Text>
        {step ? (
          <Row>
            <Pill tone={DEAL_TONES[deal.state]} text={`${field(step)} · ${date(deal[step], 'short')}`} />
          </Row>
        ) : null}
        <SyncPill record={deal} />
      </ListRow>
    </Card>
  );
}

export default function DealsScreen({ navigation }) {
  const { t } = useWords();
  const [state, setState] = useState('open');
  const action = { title: t('offers.record'), onPress: () => navigation.navigate('OfferForm') };
  return (
    <Screen
      title={t('deals.title')}
      tools={
        <Tabs
          options={DEAL_STATES.map((value) => ({ value, label: t(`deals.states.${value}`) }))}
          value={state}
          onChange={setState}
        />
      }
    >
      <RecordList
        query={useDeals({ state })}
        empty={{ ...DEAL_LOOK, title: t('deals.empty'), hint: t('deals.emptyHint'), action }}
        renderRow={(deal) => <DealCard deal={deal} onPress={() => navigation.navigate('Deal', { id: deal.id })} />}
      />
    </Screen>
  );
}
