import { CONSENTS } from '@linteau/core/consent.js';
import { ListRow, RowGroup, Sheet, useOverlay } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

const ICONS = { consentEmail: 'mail-outline', consentSms: 'chatbubble-outline', consentCalls: 'call-outline' };

function ConsentSheet({ contact, onClose }) {
  const { t, label, day } = useWords();
  function detailOf(name) {
    const proof = contact.consentProofs[name];
    const absence = proof ? 'consent.withdrawn' : 'consent.notGiven';
    const answer = t(contact[name] ? 'consent.given' : absence);
    return [answer, proof && day(proof.at), proof && label('consentSource', proof.source)].filter(Boolean).join(' · ');
  }
  return (
    <Sheet title={t('consent.title')} subtitle={contact.name} onClose={onClose}>
      <RowGroup>
        {CONSENTS.map((name) => (
          <ListRow
            key={name}
            icon={ICONS[name]}
            tone={contact[name] ? 'green' : 'grey'}
            title={t(`consent.${name}`)}
            detail={detailOf(name)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export default function ConsentRow({ contact }) {
  const { t } = useWords();
  const show = useOverlay();
  const given = CONSENTS.filter((name) => contact[name]);
  return (
    <ListRow
      icon="shield-checkmark-outline"
      tone={given.length > 0 ? 'green' : 'grey'}
      title={t('consent.title')}
      detail={given.map((name) => t(`consent.${name}`)).join(' · ') || t('consent.none')}
      onPress={() => show((close) => <ConsentSheet contact={contact} onClose={close} />)}
    />
  );
}
