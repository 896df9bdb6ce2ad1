import { DEAL_DATES, DEAL_STATES } from '@linteau/core/deals/deals.js';
import { Button, Card, ListRow, Pill, RecordList, Row, Screen, SyncPill, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOpenRecord } from '../../navigation/offered.js';
import { useDeals, useOffers } from '../../queries/deals.js';
import { useTodayDate } from '../../queries/session.js';
import { DEAL_LOOK, DEAL_TONES, OFFER_LOOK } from './looks.js';
import OfferCard from './OfferCard.js';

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

function DealList({ state, action }) {
  const { t } = useWords();
  const open = useOpenRecord();
  return (
    <RecordList
      query={useDeals({ state })}
      empty={{ ...DEAL_LOOK, title: t('deals.empty'), hint: t('deals.emptyHint'), action }}
      renderRow={(deal) => <DealCard deal={deal} onPress={() => open('deals', deal.id)} />}
    />
  );
}

function OpenOffers({ action }) {
  const { t } = useWords();
  return (
    <RecordList
      query={useOffers({ open: true })}
      empty={{ ...OFFER_LOOK, title: t('offers.noneOpen'), action }}
      renderRow={(offer) => <OfferCard offer={offer} shows="both" />}
    />
  );
}

export default function DealsScreen({ navigation, route }) {
  const { t } = useWords();
  const { tab = 'open' } = route.params ?? {};
  const action = { title: t('offers.record'), onPress: () => navigation.navigate('OfferForm') };
  return (
    <Screen
      title={t('deals.title')}
      actions={<Button small icon="add" title={t('offers.one')} label={action.title} onPress={action.onPress} />}
      tabs={{
        options: [
          { value: 'offers', label: t('offers.title') },
          ...DEAL_STATES.map((value) => ({ value, label: t(`deals.states.${value}`) })),
        ],
        value: tab,
        onChange: (chosen) => navigation.setParams({ tab: chosen }),
      }}
    >
      {tab === 'offers' ? <OpenOffers action={action} /> : <DealList state={tab} action={action} />}
    </Screen>
  );
}
