import { useState } from 'react';
import { hasWords } from '@linteau/core/search.js';
import { fold } from '@linteau/core/text.js';
import { Avatar, Button, Card, ListRow, RecordList, SearchBox, Sheet } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useCatalogue } from '../../queries/publishing.js';

/** Closes with `{portal}`, a code of the catalogue, or with `{}` for a portal that is not in it. */
export default function PortalPickerSheet({ onClose }) {
  const { t } = useWords();
  const [q, setQ] = useState();
  const query = useCatalogue();
  const rows = query.data?.items
    .map(({ code, name, country, via }) => ({
      id: code,
      name,
      detail: [t(`portals.countries.${country}`), via && t('portals.via', { via })].filter(Boolean).join(' · '),
    }))
    .filter(({ id, name, detail }) => !q || hasWords(fold(`${id} ${name} ${detail}`), q));

  return (
    <Sheet
      tall
      title={t('portals.add')}
      onClose={onClose}
      footer={<Button kind="outline" icon="add" title={t('portals.other')} onPress={() => onClose({})} />}
    >
      <SearchBox placeholder={t('portals.search')} onSearch={setQ} />
      <RecordList
        query={{ ...query, data: rows, filters: q }}
        filtered
        renderRow={({ id, name, detail }) => (
          <Card flush>
            <ListRow
              leading={<Avatar name={name} />}
              title={name}
              detail={detail}
              onPress={() => onClose({ portal: id })}
            />
          </Card>
        )}
      />
    </Sheet>
  );
}
