import { useState } from 'react';
import { ADVERTISED_STATUSES } from '@linteau/core/listing/ads.js';
import { PUBLISHING_LIMITS } from '@linteau/core/listing/schemas.js';
import { Button, RecordList, Screen, SearchBox, Thumbnail, TickRow, toast } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useProperties } from '../../queries/properties.js';
import { PRINT_LOOK } from '../publishing/looks.js';
import { usePrintSheet } from './PrintSheet.js';

const MAX = PUBLISHING_LIMITS.printBatch;

export default function PrintBatchScreen({ navigation }) {
  const { t, titleOf, priceOf } = useWords();
  const openSheet = usePrintSheet();
  const [q, setQ] = useState();
  const [status, setStatus] = useState(ADVERTISED_STATUSES[0]);
  const [chosen, setChosen] = useState([]);
  const query = useProperties({ status, q, limit: MAX });
  const listed = (query.data ?? []).map(({ id }) => id);
  const isFull = chosen.length === MAX || (chosen.length > 0 && listed.every((id) => chosen.includes(id)));

  function add(ids) {
    const wanted = [...new Set([...chosen, ...ids])];
    if (wanted.length > MAX) toast.failed(t('printing.tooMany', { max: MAX }));
    setChosen(wanted.slice(0, MAX));
  }

  function renderRow(property) {
    const on = chosen.includes(property.id);
    return (
      <TickRow
        on={on}
        leading={<Thumbnail property={property} />}
        title={titleOf(property)}
        detail={[priceOf(property), property.city].filter(Boolean).join(' · ')}

        onPress={() => (on ? setChosen(chosen.filter((id) => id !== property.id)) : add([property.id]))}
      />
    );
  }

  return (
    <Screen
      title={t('printing.title')}
      subtitle={t('printing.chosen', { count: chosen.length })}
      actions={
        <Button
          small
          kind="plain"
          title={t(isFull ? 'printing.none' : 'printing.all')}
          onPress={() => (isFull ? setChosen([]) : add(listed))}
        />
      }
      tabs={{
        options: ADVERTISED_STATUSES.map((value) => ({ value, label: t(`properties.tabs.${value}`) })),
        value: status,
        onChange: setStatus,
      }}
      tools={<SearchBox placeholder={t('properties.search')} onSearch={setQ} />}
      footer={<Button title={t('printing.next')} disabled={chosen.length === 0} onPress={() => openSheet(chosen)} />}
    >
      <RecordList
        query={query}
        filtered={Boolean(q)}
        empty={{
          ...PRINT_LOOK,
          title: t('printing.empty'),
          hint: t('printing.emptyHint'),
          action: { title: t('properties.new'), onPress: () => navigation.navigate('PropertyForm') },
        }}
        renderRow={renderRow}
      />
    </Screen>
  );
}
