import { purposeOf } from '@linteau/core/messaging/builtInTemplates.js';
import { smsText } from '@linteau/core/messaging/drafts.js';
import { PLACEHOLDERS, placeholdersFor, templateValues } from '@linteau/core/messaging/placeholders.js';
import { reasonText } from '@linteau/core/messaging/reasons.js';
import { smsParts } from '@linteau/core/messaging/sms.js';
import { fillTemplate, templateProblems } from '@linteau/core/messaging/templating.js';
import { invalid } from '@linteau/core/refusal.js';
import { Notice } from '../../../components/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useMe, useTodayDate } from '../../../queries/session.js';
import { asSentence } from '../looks.js';
import MessageText from '../MessageText.js';

/** A template as it is typed, with the member's own details, and the names of what depends on the recipient. */
export default function LivePreview({ template }) {
  const { t, label, language } = useWords();
  const { member, agency } = useMe();
  const today = useTodayDate();
  if (!template.body?.trim()) return null;
  const problems = templateProblems(template, placeholdersFor(purposeOf(template)));
  if (Object.keys(problems).length > 0)
    return <Notice tone="orange" text={invalid(problems).describe(language).message} />;

  const named = (group) =>
    Object.fromEntries(
      PLACEHOLDERS.filter((path) => path.startsWith(`${group}.`)).map((path) => [
        path.split('.')[1],
        `<${label('placeholder', path)}>`,
      ]),
    );
  const values = { property: named('property'), report: named('report') };
  const { stop, subject, body } = fillTemplate(
    template,
    templateValues({ contact: named('contact'), agent: member, agency, today, values }),
  );
  if (stop) return <Notice tone="orange" text={asSentence(reasonText(stop, template.channel, language))} />;
  const sms = template.channel === 'sms' && smsText(body, null, template.language);
  return (
    <MessageText heading={t('compose.preview')} text={sms ? { body: sms, parts: smsParts(sms) } : { subject, body }} />
  );
}
