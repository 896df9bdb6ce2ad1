import { useNavigation } from '@react-navigation/native';
import { canAnswerMatch } from '@linteau/core/matching.js';
import {
  Button,
  Card,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Sheet,
  Stack,
  Text,
  Thumbnail,
  useAction,
  useOverlay,
} from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOffered } from '../../navigation/offered.js';
import { MATCH } from '../../queries/matches.js';
import { useMe } from '../../queries/session.js';
import { CallButton } from '../contacts/CallActions.js';
import { contactRow } from '../contacts/ContactCard.js';
import Score from './Score.js';

const CRITERIA = {
  budget: ['underBudget', 'nearBudget', 'overBudget'],
  location: ['location'],
  surface: ['surface'],
  rooms: ['rooms'],
};

export const propertyScreenOf = ({ shared, propertyId }) => [shared ? 'SharedListing' : 'Property', { id: propertyId }];

function Verdicts({ match }) {
  const { t, label } = useWords();
  if (match.score === 0)
    return (
      <Text as="detail" grow>
        {t('matches.noLonger')}
      </Text>
    );
  return (
    <Stack gap="xs" grow>
      {Object.entries(CRITERIA).map(([name, ways]) => {
        const miss = match.misses.find((candidate) => ways.includes(candidate));
        return (
          <Row key={name}>
            <Icon name={miss ? 'remove-circle' : 'checkmark-circle'} size={18} ink={miss ? 'orange' : 'green'} />
            <Text as="detail" ink="text">
              {miss ? label('matchMiss', miss) : t(`matches.met.${name}`)}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}

/** Closes with `{opens}`, a screen to go to, or `{state}`, the buyer's answer. */
function MatchSheet({ match, onClose }) {
  const { t, label, titleOf, priceOf } = useWords();
  const { member } = useMe();
  const actions = useOffered(match.shared ? 'sharedMatchActions' : 'matchActions', match);
  const { property, contact } = match;
  const answer = (state, tone, icon) => (
    <Button
      grow
      kind={match.state === state ? 'solid' : 'outline'}
      tone={tone}
      icon={icon}
      title={label('matchState', state)}
      onPress={() => onClose({ state })}
    />
  );

  return (
    <Sheet
      title={t('matches.one')}
      onClose={onClose}
      footer={
        canAnswerMatch(member, match) ? (
          <Row>
            {answer('rejected', 'red', 'close')}
            {answer('interested', 'green', 'heart-outline')}
          </Row>
        ) : null
      }
    >
      <Card>
        <Row gap="lg">
          <Verdicts match={match} />
          <Score score={match.score} />
        </Row>
      </Card>
      <RowGroup>
        <ListRow
          leading={<Thumbnail property={property} />}
          title={titleOf(property)}
          detail={[priceOf(property), match.holderName].filter(Boolean).join(' · ')}
          onPress={() => onClose({ opens: propertyScreenOf(match) })}
        />
        <ListRow
          {...contactRow(contact)}
          action={contact.phone ? <CallButton contact={contact} /> : null}
          onPress={() => onClose({ opens: ['Contact', { id: contact.id }] })}
        />
        {actions.map(({ title, icon, tone, opens }) => (
          <ListRow
            key={title}
            icon={icon}
            tone={tone}
            title={t(title, { context: property.transaction })}
            onPress={() => onClose({ opens: opens(match) })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function useMatchSheet() {
  const show = useOverlay();
  const navigation = useNavigation();
  const save = useSave(MATCH);
  const [open] = useAction(async (match) => {
    const { opens, state } = (await show((close) => <MatchSheet match={match} onClose={close} />)) ?? {};
    if (opens) navigation.push(...opens);
    if (state) await save.edit(match, { state });
  });
  return open;
}
