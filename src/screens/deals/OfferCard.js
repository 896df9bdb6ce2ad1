import { isUndecided, standingAmount } from '@linteau/core/deals/offers.js';
import { Card, FactChips, Pill, Row, Stack, SyncPill, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { OFFER_TONES } from './looks.js';
import { useOfferMenu } from './useOfferMenu.js';

/** `shows` is the `buyer`, the `property` or `both`. */
export default function OfferCard({ offer, shows }) {
  const { t, label, money, date, day, titleOf } = useWords();
  const { open, prompt } = useOfferMenu(offer);
  const { state, contact, property, financing, expiresOn } = offer;
  const about = [shows !== 'property' && contact?.name, shows !== 'buyer' && property && titleOf(property)];
  const facts = [
    offer.counterAmount && t('offers.offered', { amount: money(offer.amount) }),
    financing && label('financing', financing),
    expiresOn && isUndecided(offer) && t('offers.until', { date: date(expiresOn) }),
  ];

  return (
    <Card onPress={() => open()}>
      <Stack gap="hair">
        <Row>
          <Text as="title" ink="brand" grow>
            {money(standingAmount(offer))}
          </Text>
          <Pill tone={OFFER_TONES[state]} text={label('offerState', state)} />
        </Row>
        <Text as="detail">{[...about, day(offer.createdAt)].filter(Boolean).join(' · ')}</Text>
      </Stack>
      {facts.some(Boolean) ? <FactChips facts={facts} /> : null}
      {offer.note ? <Text lines={3}>{offer.note}</Text> : null}
      <SyncPill record={offer} />
      {prompt ? (
        <Text as="control" ink="blue">
          {prompt}
        </Text>
      ) : null}
    </Card>
  );
}
