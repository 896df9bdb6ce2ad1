import {
  groupingInput,
  partnerInviteInput,
  sharedFeedEdit,
  sharedFeedInput,
  USUAL_FEE_SHARE,
} from '@linteau/core/sharing/alliances.js';
import { Text } from '../../../components/index.js';
import { FormSheet, NumberField, TextField, useAppForm } from '../../../forms/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useSend } from '../../../queries/useSend.js';

/** Creates at `url`, or edits `record` there. Its last field is the fee split. */
function TermsSheet({ schema, url, record, children, ...sheet }) {
  const { t } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema,
    defaults: { name: record?.name, feeSharePct: record?.feeSharePct ?? USUAL_FEE_SHARE },
    prepare: (values) => ({ ...values, feedAddress: values.feedAddress || undefined }),
    onSubmit: (values) => (record ? send('PATCH', `${url}/${record.id}`, values) : send('POST', url, values)),
  });
  return (
    <FormSheet form={form} {...sheet}>
      {children}
      <NumberField name="feeSharePct" unit="%" decimals required hint={t('partners.feeHint')} />
    </FormSheet>
  );
}

export function PartnerInviteSheet({ onClose }) {
  const { t } = useWords();
  return (
    <TermsSheet
      schema={partnerInviteInput}
      url="/partners/invites"
      title={t('partners.invite')}
      submitTitle={t('partners.makeCode')}
      onClose={onClose}
    >
      <Text as="detail">{t('partners.inviteHint')}</Text>
    </TermsSheet>
  );
}

export function GroupingSheet({ grouping, onClose }) {
  const { t } = useWords();
  return (
    <TermsSheet
      schema={groupingInput}
      url="/groupings"
      record={grouping}
      title={grouping?.name ?? t('groupings.found')}
      onClose={onClose}
    >
      <TextField name="name" kind="name" required />
    </TermsSheet>
  );
}

export function FeedSheet({ feed, onClose }) {
  const { t } = useWords();
  return (
    <TermsSheet
      schema={feed ? sharedFeedEdit : sharedFeedInput}
      url="/shared-feeds"
      record={feed}
      title={feed?.name ?? t('outsideGroupings.receive')}
      onClose={onClose}
    >
      <TextField name="name" kind="name" required />
      <TextField
        name="feedAddress"
        kind="url"
        required={!feed}
        placeholder={feed?.host ?? 'https://…'}
        hint={t(feed ? 'outsideGroupings.addressKept' : 'outsideGroupings.addressHint')}
      />
      <TextField name="username" kind="verbatim" autoComplete="off" />
      <TextField name="password" kind="password" autoComplete="off" />
    </TermsSheet>
  );
}
