import { needsUnicode } from '@linteau/core/messaging/sms.js';
import { Card, Divider, Pill, Row, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

/** A message as its recipient reads it, and what a text costs. */
export default function MessageText({ heading, text: { subject, body, parts }, children }) {
  const { t } = useWords();
  return (
    <Card>
      {heading ? <Text as="eyebrow">{heading}</Text> : null}
      {subject ? (
        <>
          <Text as="name" selectable>
            {subject}
          </Text>
          <Divider />
        </>
      ) : null}
      <Text selectable>{body}</Text>
      {parts ? (
        <Row wrap>
          <Pill tone={parts > 1 ? 'orange' : 'teal'} text={t('compose.parts', { count: parts })} />
          <Text as="caption">
            {t(needsUnicode(body) ? 'compose.unicodeLength' : 'compose.length', { length: [...body].length })}
          </Text>
        </Row>
      ) : null}
      {children}
    </Card>
  );
}
