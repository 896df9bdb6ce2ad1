import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@linteau/core/format.js';
import { ATTEMPT_CHANNELS } from '@linteau/core/prospecting/ads.js';
import { attemptChanges, barOn } from '@linteau/core/prospecting/canvassing.js';
import {
  Button,
  Card,
  Notice,
  QuickAction,
  QuickActions,
  toast,
  useAction,
  useOverlay,
} from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useNow } from '../../lib/useNow.js';
import { AD } from '../../queries/ads.js';
import { useMe } from '../../queries/session.js';
import { useSend } from '../../queries/useSend.js';
import { bookingOf } from '../calendar/Booking.js';
import { CALENDAR_LOOK } from '../calendar/TodaysAppointments.js';
import { ESTIMATE_LOOK } from '../estimate/Valuation.js';
import ConsentSheet from './ConsentSheet.js';
import { CHANNEL_LOOKS } from './looks.js';
import { useOutcome } from './OutcomeSheet.js';

const SCHEMES = { call: 'tel', sms: 'sms' };
const TICK_MS = 20_000;

/** The ways to reach a seller, and why any is shut. */
export default function ReachCard({ ad }) {
  const { t, moment } = useWords();
  const navigation = useNavigation();
  const { links } = useDevice();
  const { member, agency } = useMe();
  const [save, send, show, recordOutcome] = [useSave(AD), useSend(), useOverlay(), useOutcome(ad)];
  // The buttons open and close with the lawful hours.
  const now = useNow(TICK_MS);

  function barText(channel) {
    const bar = barOn(ad, channel, { now, timeZone: agency.timeZone });
    return (
      bar &&
      t([`canvassing.${channel}.${bar.reason}`, `canvassing.${bar.reason}`], { until: bar.until && moment(bar.until) })
    );
  }
  // The attempt counts as soon as it is made, whether or not an outcome is recorded.
  const [reach] = useAction(async (channel) => {
    const attempt = { channel, at: new Date().toISOString() };
    await links.open(`${SCHEMES[channel]}:${ad.phone}`);
    await save.act(ad, 'attempts', attempt, attemptChanges(ad, attempt, { member, now: attempt.at }));
    recordOutcome();
  });
  const [write, writing] = useAction(() =>
    send('POST', `/ads/${ad.id}/letter`).then(() => toast.done(t('canvassing.letterReady'))),
  );
  const { address, type, surfaceM2, rooms } = ad;
  const valuation = {
    kind: 'valuation',
    title: ad.title,
    place: address,
    note: [ad.sellerName, ad.phone && formatPhone(ad.phone)].filter(Boolean).join(' · '),
  };
  const reasons = [...new Set(ATTEMPT_CHANNELS.map(barText))].filter(Boolean);

  return (
    <Card>
      <QuickActions>
        {ATTEMPT_CHANNELS.map((channel) => (
          <QuickAction
            key={channel}
            {...CHANNEL_LOOKS[channel]}
            {...(barText(channel) && { tone: 'grey', disabled: true })}
            title={t(`canvassing.channels.${channel}`)}
            onPress={() => reach(channel)}
          />
        ))}
        <QuickAction
          {...CHANNEL_LOOKS.letter}
          title={t('canvassing.letter')}
          disabled={writing || Boolean(ad.objection)}
          onPress={write}
        />
        <QuickAction
          {...ESTIMATE_LOOK}
          title={t('estimate.short')}
          onPress={() =>
            navigation.push('EstimateForm', { adId: ad.id, defaults: { address, type, surfaceM2, rooms } })
          }
        />
        <QuickAction
          {...CALENDAR_LOOK}
          title={t('calendar.book')}
          onPress={() => navigation.push(...bookingOf(valuation))}
        />
      </QuickActions>
      {reasons.length > 0 ? <Notice tone="grey" icon="lock-closed-outline" text={reasons.join('\n')} /> : null}
      {ad.phone && ad.objection !== 'phone' ? (
        <Button
          small
          kind="outline"
          icon="shield-checkmark-outline"
          title={t('canvassing.record')}
          onPress={() => show((close) => <ConsentSheet ad={ad} onClose={close} />)}
        />
      ) : null}
    </Card>
  );
}
