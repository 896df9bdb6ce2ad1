import { useState } from 'react';
import {
  Avatar,
  Card,
  IconButton,
  ListRow,
  Notice,
  RecordList,
  Screen,
  SearchBox,
  Sheet,
  useOverlay,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useErasures, useSilentProspects } from '../../queries/privacy.js';
import Kept from './Kept.js';
import { ERASE_LOOK, PRIVACY_LOOK } from './looks.js';

function SilentProspects({ navigation }) {
  const { t, day } = useWords();
  const query = useSilentProspects();
  return (
    <RecordList
      query={query}
      header={query.data?.length > 0 ? <Notice text={t('privacy.reviewHint')} /> : null}
      empty={{ ...PRIVACY_LOOK, title: t('privacy.noneToReview'), hint: t('privacy.noneToReviewHint') }}
      renderRow={({ id, name, lastActivityAt }) => (
        <Card flush>
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            detail={t('privacy.silentSince', { date: day(lastActivityAt) })}
            action={
              <IconButton
                {...ERASE_LOOK}
                label={t('erasure.named', { name })}
                onPress={() => navigation.push('EraseContact', { id, name })}
              />
            }
            onPress={() => navigation.push('Contact', { id })}
          />
        </Card>
      )}
    />
  );
}

function Erasures({ q }) {
  const { t, day } = useWords();
  const show = useOverlay();
  const titleOf = ({ createdAt }) => t('erasure.doneOn', { date: day(createdAt) });
  const open = (erasure) =>
    show((close) => (
      <Sheet title={titleOf(erasure)} subtitle={erasure.authorName} onClose={close}>
        <Kept {...erasure} />
      </Sheet>
    ));
  return (
    <RecordList
      query={useErasures(q)}
      filtered={Boolean(q)}
      empty={{ ...PRIVACY_LOOK, title: t('privacy.noErasures'), hint: t('privacy.noErasuresHint') }}
      renderRow={(erasure) => (
        <Card flush>
          <ListRow
            {...PRIVACY_LOOK}
            title={titleOf(erasure)}
            detail={erasure.authorName}
            onPress={() => open(erasure)}
          />
        </Card>
      )}
    />
  );
}

export default function PrivacyScreen({ navigation }) {
  const { t } = useWords();
  const [part, setPart] = useState('toReview');
  const [q, setQ] = useState();
  const options = ['toReview', 'erasures'].map((value) => ({ value, label: t(`privacy.${value}`) }));
  return (
    <Screen
      title={t('privacy.title')}
      tabs={{ options, value: part, onChange: setPart }}
      tools={part === 'erasures' ? <SearchBox placeholder={t('privacy.search')} onSearch={setQ} /> : null}
    >
      {part === 'erasures' ? <Erasures q={q} /> : <SilentProspects navigation={navigation} />}
    </Screen>
  );
}
