import { useState } from 'react';
import { IMPORT_KINDS, IMPORT_LIMITS } from '@linteau/core/imports.js';
import { Refusal } from '@linteau/core/refusal.js';
import { Body, Notice, Screen, Segmented, Stack, StepCard, Text, useAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useSend } from '../../queries/useSend.js';
import FileZone from './FileZone.js';

const MAX_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;

export default function NewImportScreen({ navigation, route }) {
  const { t, field, options, language } = useWords();
  const { documents } = useDevice();
  const send = useSend();
  const [kind, setKind] = useState(route.params?.kind ?? IMPORT_KINDS[0]);
  const [refusal, setRefusal] = useState(null);

  const [pick, sending] = useAction(async () => {
    const file = await documents.pick();
    if (!file) return;
    const isTooLarge = file.size > MAX_BYTES;
    setRefusal(isTooLarge ? new Refusal('too_large', { params: IMPORT_LIMITS }).describe(language) : null);
    if (isTooLarge) return;
    const body = new FormData();
    body.append('file', file.part);
    try {
      navigation.replace('Import', { id: (await send('POST', `/imports?kind=${kind}`, body)).id });
    } catch (error) {
      if (!error.isRefusal) throw error;
      setRefusal(error);
    }
  });

  return (
    <Screen title={t('imports.new')}>
      <Body>
        <Stack>
          <StepCard number={1} title={t('imports.steps.file')}>
            <Segmented
              label={field('list')}
              options={options('recordList', IMPORT_KINDS)}
              value={kind}
              onChange={setKind}
            />
            <Text as="detail">{t(`imports.about.${kind}`)}</Text>
            <FileZone
              title={t('imports.pick')}
              detail={t(`imports.formats.${kind}`, IMPORT_LIMITS)}
              busy={sending}
              onPress={pick}
            />
            {refusal ? <Notice tone="red" text={refusal.message} /> : null}
          </StepCard>
          {['columns', 'preview', 'release'].map((step, index) => (
            <StepCard key={step} number={index + 2} title={t(`imports.steps.${step}`)} />
          ))}
          <Notice icon="shield-checkmark-outline" text={t('imports.promise')} />
        </Stack>
      </Body>
    </Screen>
  );
}
