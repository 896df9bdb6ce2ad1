import { RecordList, Screen } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMatches } from '../../queries/matches.js';
import MatchCard from './MatchCard.js';
import { NO_MATCHES } from './MatchLists.js';

export default function MatchesScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('matches.new')} subtitle={t('matches.newHint')}>
      <RecordList
        query={useMatches({ recent: true })}
        empty={{ ...NO_MATCHES, title: t('matches.noneNew'), hint: t('matches.noneNewHint') }}
        renderRow={(match) => <MatchCard match={match} shows="both" />}
      />
    </Screen>
  );
}
