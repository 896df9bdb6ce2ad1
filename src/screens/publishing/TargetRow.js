import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ADVERTISED_STATUSES } from '@linteau/core/listing/ads.js';
import { PRINT } from '@linteau/core/listing/schemas.js';
import { isManager } from '@linteau/core/permissions.js';
import { Button, IconButton, IconTile, Pill, Row, Stack, Text, useAction, useChoose } from '../../components/index.js';
import { space } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe } from '../../queries/session.js';
import { useSend } from '../../queries/useSend.js';
import { usePrintSheet } from '../printing/PrintSheet.js';
import { STATE_TONES } from './looks.js';
import SiteStates from './SiteStates.js';
import { useFixOf } from './useFixOf.js';

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  remedy: { paddingRight: space.xs },
});

/** What is known beyond the state: why nothing goes out, when it next will, or how the last change was taken. */
function noteOf({ key, account }, publication, { t, moment }) {
  const { state, enabled = true, removing, receipt, receiptAt, nextDeliveryAt, awaitsVerdict } = publication ?? {};
  if (awaitsVerdict) return t('publishing.awaitsVerdict');
  if (nextDeliveryAt)
    return t(removing ? 'publishing.nextRemoval' : 'publishing.nextUpload', { when: moment(nextDeliveryAt) });
  if (!enabled) return t('publishing.switchedOff');
  if (account?.paused) return t('portals.states.paused');
  if (account?.confirmed === false) return t('publishing.unconfirmed');
  if (key === PRINT && state !== 'live') return t(`publishing.paper.${state ?? 'none'}`);
  if (state === 'error') return null;
  return receipt ? t(`publishing.receipts.${receipt}`, { when: moment(receiptAt) }) : t('publishing.notSent');
}

function TargetMenu({ property, target: { name, account }, enabled }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const choose = useChoose();
  const send = useSend();
  const options = [
    {
      value: 'switch',
      label: t(enabled ? 'publishing.switchOff' : 'publishing.switchOn'),
      icon: enabled ? 'eye-off-outline' : 'eye-outline',
      run: () =>
        send('POST', `/properties/${property.id}/targets`, { portalAccountId: account?.id, enabled: !enabled }),
    },
    {
      value: 'settings',
      label: t('publishing.openSettings'),
      icon: 'settings-outline',
      run: () => (account ? navigation.navigate('Portal', { id: account.id }) : navigation.navigate('Website')),
    },
  ];
  const [open] = useAction(async () => (await choose({ title: name, options }))?.run());
  return (
    <IconButton icon="ellipsis-horizontal" tone="grey" label={t('publishing.optionsOf', { name })} onPress={open} />
  );
}

function Remedy({ property, publication: { id, error, missing, removing } }) {
  const { t } = useWords();
  const send = useSend();
  const fixOf = useFixOf(property);
  const [retry, busy] = useAction(() => send('POST', `/publications/${id}/retry`));
  const fix = missing.map(fixOf).find(Boolean);
  return (
    <Row style={styles.remedy}>
      <Text as="caption" ink="red" lines={missing.length > 0 ? 3 : undefined} grow>
        {error}
      </Text>
      <Stack gap="none">
        {fix ? <Button small kind="outline" title={t('publishing.fix')} onPress={fix} /> : null}
        {missing.length === 0 || removing ? (
          <Button small kind="outline" icon="refresh" title={t('common.retry')} busy={busy} onPress={retry} />
        ) : null}
      </Stack>
    </Row>
  );
}

export default function TargetRow({ property, target, publication }) {
  const words = useWords();
  const { t, label } = words;
  const { member } = useMe();
  const openPrintSheet = usePrintSheet();
  const note = noteOf(target, publication, words);

  const printButton = ADVERTISED_STATUSES.includes(property.status) ? (
    <IconButton
      icon="arrow-forward"
      tone="grey"
      label={t('printing.one')}
      onPress={() => openPrintSheet([property.id])}
    />
  ) : null;
  const menu = isManager(member) ? (
    <TargetMenu property={property} target={target} enabled={publication?.enabled ?? true} />
  ) : null;

  const state = publication?.state;
  const saysMore = publication?.sites.some(
    ({ name, url, detail }) => name !== target.name || url || (detail && !publication.error),
  );
  const stateText =
    state && (target.key === PRINT && state === 'live' ? t('publishing.paper.live') : label('publicationState', state));

  return (
    <Stack gap="xs" style={styles.row}>
      <Row gap="md">
        <IconTile {...target.look} />
        <Stack gap="hair" grow>
          <Row wrap gap="xs">
            <Text as="name">{target.name}</Text>
            {state ? <Pill tone={STATE_TONES[state]} text={stateText} /> : null}
          </Row>
          {note ? <Text as="caption">{note}</Text> : null}
        </Stack>
        {target.key === PRINT ? printButton : menu}
      </Row>
      {saysMore ? <SiteStates sites={publication.sites} /> : null}
      {publication?.error ? <Remedy property={property} publication={publication} /> : null}
    </Stack>
  );
}
