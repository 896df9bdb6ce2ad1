import { useState } from 'react';
import { hasWords } from '@linteau/core/search.js';
import { fold } from '@linteau/core/text.js';
import { Avatar, Button, Card, ListRow, Pill, RecordList, SearchBox, Section, Sheet } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useCatalogue } from '../../queries/publishing.js';

/** The catalogue's rows that match. The first of each country carries its heading. */
function rowsOf({ items, formats }, q, t) {
  const isApi = (code) => formats.some((format) => format.code === code && format.api);
  const rows = items
    .map(({ code, name, country, via, format, also }) => ({
      id: code,
      name,
      country: t(`portals.countries.${country}`),
      route: via ? t('portals.via', { via }) : formats.find((one) => one.code === format).name,
      isRealTime: isApi(format) || isApi(also),
    }))
    .filter(({ id, name, country, route }) => !q || hasWords(fold(`${id} ${name} ${country} ${route}`), q));
  const headingOf = ({ country }) => `${country} · ${rows.filter((row) => row.country === country).length}`;
  return rows.map((row, index) => ({ ...row, heading: rows[index - 1]?.country !== row.country && headingOf(row) }));
}

/** Closes with `{portal}`, a code of the catalogue, or with `{}` for a portal that is not in it. */
export default function PortalPickerSheet({ onClose }) {
  const { t } = useWords();
  const [q, setQ] = useState();
  const query = useCatalogue();

  function renderRow({ id, name, route, isRealTime, heading }) {
    const card = (
      <Card flush>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          detail={route}
          trailing={isRealTime ? <Pill tone="green" text={t('portals.realTime')} /> : undefined}
          onPress={() => onClose({ portal: id })}
        />
      </Card>
    );
    return heading ? <Section title={heading}>{card}</Section> : card;
  }

  return (
    <Sheet
      tall
      title={t('portals.add')}
      onClose={onClose}
      footer={<Button kind="outline" icon="add" title={t('portals.other')} onPress={() => onClose({})} />}
    >
      <SearchBox placeholder={t('portals.search')} onSearch={setQ} />
      <RecordList
        query={{ ...query, data: query.data && rowsOf(query.data, q, t), filters: q }}
        filtered
        renderRow={renderRow}
      />
    </Sheet>
  );
}
