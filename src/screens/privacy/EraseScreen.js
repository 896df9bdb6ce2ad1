import { useEffect, useState } from 'react';
import { Body, Button, Card, Loaded, Notice, Screen, useAction } from '../../components/index.js';
import { SwitchRow } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useErase, useErasurePreview } from '../../queries/privacy.js';
import Kept from './Kept.js';

function Receipt({ receipt, navigation }) {
  const { t } = useWords();
  // The person's own screens are no place to go back to.
  useEffect(() => {
    const state = navigation.getState();
    const routes = state.routes.filter(({ name, params }) => name !== 'Contact' || params.id !== receipt.id);
    navigation.reset({ ...state, routes, index: routes.length - 1 });
  }, [navigation, receipt.id]);

  return (
    <Screen title={t('erasure.done')} footer={<Button title={t('common.close')} onPress={() => navigation.goBack()} />}>
      <Body>
        <Notice tone="green" text={t('erasure.tellThem')} />
        <Kept {...receipt} />
      </Body>
    </Screen>
  );
}

function Consequences({ obstacle, kept, sharedWith, children }) {
  const { t } = useWords();
  if (obstacle) return <Notice tone="orange" text={obstacle} />;
  return (
    <>
      <Notice tone="red" text={t('erasure.effect')} />
      {sharedWith.length > 0 ? (
        <Notice
          tone="orange"
          text={t('erasure.sharedWith', { names: sharedWith.map(({ name }) => name).join(', ') })}
        />
      ) : null}
      <Kept kept={kept} />
      {children}
    </>
  );
}

export default function EraseScreen({ navigation, route }) {
  const { t } = useWords();
  const { id, name } = route.params;
  const [understood, setUnderstood] = useState(false);
  const [receipt, setReceipt] = useState(null);
  const erase = useErase();
  const [confirm, busy] = useAction(async () => setReceipt(await erase(id)));
  const preview = useErasurePreview(id, { enabled: !busy && !receipt });
  if (receipt) return <Receipt receipt={receipt} navigation={navigation} />;

  const isAllowed = preview.data?.obstacle === null;
  return (
    <Screen
      title={t('erasure.title')}
      subtitle={name}
      footer={
        isAllowed ? (
          <Button tone="red" title={t('erasure.confirm')} disabled={!understood} busy={busy} onPress={confirm} />
        ) : null
      }
    >
      <Body>
        <Loaded query={preview}>
          {(data) => (
            <Consequences {...data}>
              <Card>
                <SwitchRow label={t('erasure.understood')} value={understood} onChange={setUnderstood} />
              </Card>
            </Consequences>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
