import { useState } from 'react';
import { hasWords } from '@linteau/core/search.js';
import { fold } from '@linteau/core/text.js';
import { Button, RecordList, SearchBox, Sheet, TickRow, useAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { usePortalSites } from '../../queries/publishing.js';
import { useSend } from '../../queries/useSend.js';

const holds = (sites, { code }) => sites.some((site) => site.code === code);

/** The gateway's own list of sites. Those already chosen come first, even one that it no longer lists. */
export default function PortalSitesSheet({ account, onClose }) {
  const { t } = useWords();
  const send = useSend();
  const [q, setQ] = useState();
  const [sites, setSites] = useState(account.sites);
  const query = usePortalSites(account.id);
  const [save, busy] = useAction(() =>
    send('PATCH', `/portal-accounts/${account.id}`, { sites }).then(() => onClose()),
  );

  const others = query.data?.items.filter((site) => !holds(account.sites, site));
  const rows =
    others &&
    [...account.sites, ...others]
      .filter(({ name }) => !q || hasWords(fold(name), q))
      .map((site) => ({ id: site.code, site, chosen: holds(sites, site) }));

  return (
    <Sheet
      tall
      title={t('portals.sites')}
      dirty={sites !== account.sites}
      onClose={onClose}
      footer={<Button title={t('common.save')} busy={busy} onPress={save} />}
    >
      <SearchBox placeholder={t('portals.searchSites')} onSearch={setQ} />
      <RecordList
        query={{ ...query, data: rows, filters: q }}
        filtered
        renderRow={({ site, chosen }) => (
          <TickRow
            title={site.name}
            on={chosen}
            onPress={() =>
              setSites((before) => (chosen ? before.filter(({ code }) => code !== site.code) : [...before, site]))
            }
          />
        )}
      />
    </Sheet>
  );
}
