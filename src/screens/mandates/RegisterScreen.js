import { MANDATE_STATUSES } from '@linteau/core/mandates.js';
import { AddButton, RecordList, Screen } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMandates, useRegister } from '../../queries/mandates.js';
import ExportButton from './ExportButton.js';
import MandateCard from './MandateCard.js';
import RestoreNotice from './RestoreNotice.js';

export default function RegisterScreen({ navigation, route }) {
  const { t } = useWords();
  const status = route.params?.status;
  const { data: register } = useRegister();
  const add = () => navigation.navigate('MandateForm', { goesBack: true });

  return (
    <Screen
      title={t('mandates.register')}
      actions={
        <>
          <ExportButton />
          <AddButton label={t('mandates.new')} onPress={add} />
        </>
      }
      tabs={{
        options: [
          { label: t('common.all') },
          ...MANDATE_STATUSES.map((value) => ({ value, label: t(`mandates.tabs.${value}`) })),
        ],
        value: status,
        onChange: (chosen) => navigation.setParams({ status: chosen }),
      }}
    >
      <RecordList
        query={useMandates({ status })}
        header={register?.held || register?.lostNumbers.length > 0 ? <RestoreNotice register={register} /> : null}
        filtered={Boolean(status)}
        empty={{
          icon: 'document-text-outline',
          tone: 'gold',
          title: t('mandates.empty'),
          hint: t('mandates.emptyHint'),
          action: { title: t('mandates.add'), onPress: add },
        }}
        renderRow={(mandate) => <MandateCard mandate={mandate} />}
      />
    </Screen>
  );
}
