import {
  Body,
  Button,
  Card,
  EditButton,
  Facts,
  ListRow,
  Notice,
  RecordScreen,
  Row,
  RowGroup,
  Screen,
  Stack,
  Text,
  useAction,
  useConfirm,
  useOverlay,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { usePortalAccount } from '../../queries/publishing.js';
import { useSend } from '../../queries/useSend.js';
import AccountState from './AccountState.js';
import AddressRow from './AddressRow.js';
import PortalSitesSheet from './PortalSitesSheet.js';
import { useConnectionTest } from './useConnectionTest.js';

/** Sends `request`, once the manager has agreed to `question` if there is one. */
function SendButton({ request, question, onDone, ...button }) {
  const send = useSend();
  const confirm = useConfirm();
  const [run, busy] = useAction(async () => {
    if (question && !(await confirm({ confirm: button.title, ...question }))) return;
    await send(...request);
    onDone?.();
  });
  return <Button {...button} busy={busy} onPress={run} />;
}

function Failure({ account: { error, errorCode, nextDeliveryAt }, path }) {
  const { t, moment } = useWords();
  return (
    <Notice tone="red" text={error}>
      {nextDeliveryAt ? <Text as="caption">{t('publishing.nextUpload', { when: moment(nextDeliveryAt) })}</Text> : null}
      {errorCode === 'host_key_changed' ? (
        <SendButton
          small
          tone="red"
          title={t('portals.trustKey')}
          question={{ title: t('portals.trustKeyTitle'), text: t('portals.trustKeyText') }}
          request={['PATCH', path, { hostKey: null }]}
        />
      ) : (
        <SendButton small tone="red" icon="refresh" title={t('common.retry')} request={['POST', `${path}/retry`]} />
      )}
    </Notice>
  );
}

function Settings({ account }) {
  const { t, field } = useWords();
  return (
    <Card>
      <Facts
        facts={[
          [field('format'), [account.formatName, ...Object.values(account.options)].join(' · ')],
          [t('portals.accountId'), account.accountId],
          [t('portals.server'), account.url],
          [field('username'), account.username],
          [t('portals.file'), account.url && account.file],
          [field('hostKey'), account.hostKey],
        ]}
      />
      {account.url && account.uploadsPerDay ? (
        <Text as="caption">{t('portals.dailyLimit', { max: account.uploadsPerDay })}</Text>
      ) : null}
    </Card>
  );
}

function Account({ account, navigation, onRefresh }) {
  const { t } = useWords();
  const show = useOverlay();
  const { id, name, url, feedUrl, paused, held, leftOut, shown, realTime, sites } = account;
  const path = `/portal-accounts/${id}`;
  const [test, testing] = useConnectionTest(`${path}/test`);

  return (
    <Screen title={name} actions={<EditButton onPress={() => navigation.navigate('PortalForm', { id })} />}>
      <Body onRefresh={onRefresh}>
        {account.error ? <Failure account={account} path={path} /> : null}
        <RowGroup>
          <ListRow
            icon="documents-outline"
            tone="blue"
            title={t(realTime ? 'portals.heldByApi' : 'portals.held', { count: held })}
          >
            <AccountState account={account} />
          </ListRow>
          {realTime ? (
            <ListRow
              icon="git-network-outline"
              tone="green"
              title={t('portals.sites')}
              detail={sites.map((site) => site.name).join(', ') || t('portals.noSites')}
              onPress={() => show((close) => <PortalSitesSheet account={account} onClose={close} />)}
            />
          ) : null}
          {leftOut > 0 ? (
            <ListRow
              icon="alert-circle-outline"
              tone="orange"
              title={t('portals.leftOut', { count: leftOut })}
              detail={t('publishing.blockedHint')}
              onPress={() => navigation.push('BlockedAds', { portalAccountId: id })}
            />
          ) : null}
          {feedUrl ? <AddressRow title={t('portals.feedUrl')} hint={t('portals.feedUrlHint')} value={feedUrl} /> : null}
        </RowGroup>
        {account.confirmed ? null : (
          <Card tone="gold">
            <Text as="name">{t('portals.firstUpload')}</Text>
            <Text>{t(realTime ? 'portals.firstCallText' : 'portals.firstUploadText', { name })}</Text>
            <SendButton title={t('portals.confirm')} request={['PATCH', path, { confirmed: true }]} />
          </Card>
        )}
        <Settings account={account} />
        <Stack gap="sm">
          <Row wrap>
            {url ? (
              <Button
                grow
                kind="outline"
                icon="pulse-outline"
                title={t('portals.test')}
                busy={testing}
                onPress={test}
              />
            ) : null}
            <SendButton
              grow
              kind="outline"
              icon={paused ? 'play-outline' : 'pause-outline'}
              title={t(paused ? 'portals.resume' : 'portals.pause')}
              question={paused ? null : { title: t('portals.pauseTitle', { name }), text: t('portals.pauseText') }}
              request={['PATCH', path, { paused: !paused }]}
            />
          </Row>
          <SendButton
            kind="plain"
            tone="red"
            title={t('portals.remove')}
            question={{
              title: t('portals.removeTitle', { name }),
              text: t(shown > 0 ? 'portals.removeShownText' : 'portals.removeText'),
            }}
            request={['DELETE', path]}
            onDone={navigation.goBack}
          />
        </Stack>
      </Body>
    </Screen>
  );
}

export default function PortalScreen({ navigation, route }) {
  const { t } = useWords();
  const query = usePortalAccount(route.params.id);
  return (
    <RecordScreen query={query} title={t('portals.title')}>
      {(account) => <Account account={account} navigation={navigation} onRefresh={query.refetch} />}
    </RecordScreen>
  );
}
