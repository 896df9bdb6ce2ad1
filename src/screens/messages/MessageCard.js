import { useNavigation } from '@react-navigation/native';
import { Card, IconTile, ListRow, Pill, Row, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { asSentence, CHANNEL_LOOKS, STATUS_TONES } from './looks.js';

export function StatusPill({ message: { status, channel, holdReason = 'toPost' } }) {
  const { t, label } = useWords();
  const ofLetters = { queued: holdReason === 'toPost' && t('letters.title'), sent: t('letters.posted') };
  return (
    <Pill
      tone={STATUS_TONES[status]}
      text={(channel === 'letter' && ofLetters[status]) || label('messageStatus', status)}
    />
  );
}

/** In a contact's own list, `nameless` leads with what the message is for. */
export default function MessageCard({ message, nameless }) {
  const { label, day, time } = useWords();
  const navigation = useNavigation();
  const { id, name, channel, purpose, subject, body, status, holdReason, holdText, error } = message;
  const reason = holdReason ? holdReason !== 'toPost' && holdText : error;
  const at = message.sentAt ?? message.createdAt;
  const kind = label('messagePurpose', purpose);
  const gist = subject ?? body ?? (nameless ? null : kind);

  return (
    <Card flush>
      <ListRow
        leading={<IconTile round size={42} {...CHANNEL_LOOKS[channel]} />}
        title={nameless ? kind : name}
        trailing={null}
        onPress={() => navigation.push('Message', { id })}
      >
        {gist ? (
          <Text as="detail" ink="text" lines={1}>
            {gist}
          </Text>
        ) : null}
        {reason ? (
          <Text as="caption" ink={STATUS_TONES[status]} lines={2}>
            {asSentence(reason)}
          </Text>
        ) : null}
        <Row wrap>
          <StatusPill message={message} />
          <Text as="caption">{`${label('channel', channel)} · ${day(at) === day(new Date()) ? time(at) : day(at)}`}</Text>
        </Row>
      </ListRow>
    </Card>
  );
}
