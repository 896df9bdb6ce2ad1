import { useEffect } from 'react';
import { canSchedule, DEAL_DATES, splitFee } from '@linteau/core/deals/deals.js';
import { canEdit } from '@linteau/core/permissions.js';
import {
  Body,
  Button,
  Card,
  Divider,
  Facts,
  Notice,
  Pill,
  RecordScreen,
  Screen,
  Section,
  Stack,
  SyncPill,
  Text,
  useOverlay,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDeal } from '../../queries/deals.js';
import { useMe } from '../../queries/session.js';
import { useTeam } from '../../queries/team.js';
import LinkRows from '../tasks/LinkRows.js';
import { CompletionSheet, FailureSheet, MoneySheet, ScheduleSheet } from './DealSheets.js';
import { DEAL_TONES } from './looks.js';
import SigningButton from './SigningButton.js';

function FeeCard({ deal }) {
  const { t, money, percent } = useWords();
  const { memberOf } = useTeam();
  const { fee, listingShare, sellingShare, partnerShare } = splitFee(deal);
  const basis = deal.transaction === 'rent' ? 'rent' : deal.feePayer;
  const nameOf = (id) => ({ name: memberOf(id).displayName ?? '' });
  return (
    <Card>
      <Stack gap="hair">
        <Text as="headline" ink="brand">
          {money(fee)}
        </Text>
        <Text as="detail">{t(`deals.basis.${basis}`, { rate: percent(deal.feePct), price: money(deal.price) })}</Text>
      </Stack>
      <Divider />
      <Facts
        facts={[
          [t('deals.listedBy', nameOf(deal.listingMemberId)), money(listingShare)],
          [t('deals.soldBy', nameOf(deal.sellingMemberId)), money(sellingShare)],
          [deal.partnerName, partnerShare > 0 && money(partnerShare)],
        ]}
      />
    </Card>
  );
}

function DealPage({ deal }) {
  const { t, field, label, date } = useWords();
  const { member } = useMe();
  const show = useOverlay();
  const { state, transaction } = deal;
  const decides = state !== 'fallenThrough' && canEdit(member, deal);
  const open = (Sheet) => () => show((close) => <Sheet deal={deal} onClose={close} />);
  const editButton = (title, Sheet) => (
    <Button small kind="plain" title={t('common.edit')} label={`${t('common.edit')}, ${title}`} onPress={open(Sheet)} />
  );

  return (
    <Screen
      title={t('deals.one')}
      subtitle={deal.property.reference}
      actions={<Pill tone={DEAL_TONES[state]} text={label('dealState', state)} />}
      footer={
        decides && state === 'open' ? (
          <Button
            tone="green"
            icon="checkmark"
            title={t(`deals.complete.${transaction}`)}
            onPress={open(CompletionSheet)}
          />
        ) : null
      }
    >
      <Body>
        <SyncPill record={deal} />
        {deal.cancelReason ? <Notice tone="grey" text={deal.cancelReason} /> : null}
        <LinkRows record={deal} />
        {transaction === 'sale' ? (
          <Section
            title={t('deals.schedule')}
            action={
              state !== 'fallenThrough' && canSchedule(member, deal)
                ? editButton(t('deals.schedule'), ScheduleSheet)
                : null
            }
          >
            <Card>
              <Facts
                facts={[
                  [field('notary'), deal.notary ?? '–'],
                  ...DEAL_DATES.map((name) => [field(name), deal[name] ? date(deal[name]) : '–']),
                ]}
              />
            </Card>
          </Section>
        ) : null}
        {state === 'open' ? <SigningButton deal={deal} /> : null}
        <Section title={field('feePct')} action={decides ? editButton(field('feePct'), MoneySheet) : null}>
          <FeeCard deal={deal} />
        </Section>
        {decides ? <Button kind="plain" tone="red" title={t('deals.fail')} onPress={open(FailureSheet)} /> : null}
      </Body>
    </Screen>
  );
}

/** Takes an `id` or a `propertyId`. A property that was put under offer by hand has no deal, and shows its offers. */
export default function DealScreen({ navigation, route }) {
  const { t } = useWords();
  const query = useDeal(route.params);
  useEffect(() => {
    if (query.hasNone) navigation.replace('Offers', route.params);
  }, [query.hasNone, navigation, route.params]);
  return (
    <RecordScreen query={query} title={t('deals.one')}>
      {(deal) => <DealPage deal={deal} />}
    </RecordScreen>
  );
}
