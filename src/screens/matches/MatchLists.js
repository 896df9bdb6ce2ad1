import { useNavigation } from '@react-navigation/native';
import { Button, Card, EmptyState, InlineList, Section } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMatches } from '../../queries/matches.js';
import MatchCard from './MatchCard.js';

export const NO_MATCHES = { icon: 'sparkles-outline', tone: 'purple' };
const SHOWN_TODAY = 3;

export function PropertyMatches({ property }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const context = property.transaction;
  const action = {
    title: t('matches.addBuyer', { context }),
    onPress: () => navigation.navigate('ContactForm', { likePropertyId: property.id }),
  };
  return (
    <InlineList
      query={useMatches({ propertyId: property.id })}
      empty={{
        ...NO_MATCHES,
        title: t('matches.noBuyers', { context }),
        hint: t('matches.noBuyersHint', { context }),
        action,
      }}
      renderRow={(match) => <MatchCard match={match} shows="buyer" />}
    />
  );
}

export function BuyerMatches({ contact }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const query = useMatches({ contactId: contact.id });
  return (
    <>
      {query.data?.length > 0 ? (
        <Button
          small
          kind="outline"
          icon="map-outline"
          title={t('matches.map')}
          onPress={() => navigation.navigate('MatchingMap', { contactId: contact.id })}
        />
      ) : null}
      <InlineList
        query={query}
        empty={{ ...NO_MATCHES, title: t('matches.noProperties'), hint: t('matches.noPropertiesHint') }}
        renderRow={(match) => <MatchCard match={match} shows="property" />}
      />
    </>
  );
}

export function NewMatches({ today: { matches } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Section
      title={t('matches.new')}
      action={
        matches.length > SHOWN_TODAY ? (
          <Button small kind="plain" title={t('common.seeAll')} onPress={() => navigation.navigate('Matches')} />
        ) : null
      }
    >
      {matches.length === 0 ? (
        <Card flush>
          <EmptyState compact {...NO_MATCHES} title={t('matches.noneNew')} hint={t('matches.noneNewHint')} />
        </Card>
      ) : null}
      {matches.slice(0, SHOWN_TODAY).map((match) => (
        <MatchCard key={match.id} match={match} shows="both" />
      ))}
    </Section>
  );
}
