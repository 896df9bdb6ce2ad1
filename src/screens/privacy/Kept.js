import { ListRow, RowGroup, Section, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { PRIVACY_LOOK } from './looks.js';

const LOOKS = {
  mandate: { icon: 'document-text-outline', tone: 'gold' },
  deal: { icon: 'cash-outline', tone: 'teal' },
  consentProof: { icon: 'shield-checkmark-outline', tone: 'green' },
  fingerprint: PRIVACY_LOOK,
};

/** What an erasure keeps and until when, with the proof of consent once it is done. */
export default function Kept({ kept, consents = [] }) {
  const { t, date, label, moment } = useWords();
  return (
    <>
      <Section title={t('erasure.keptTitle')}>
        {kept.length === 0 ? (
          <Text ink="muted">{t('erasure.nothingKept')}</Text>
        ) : (
          <RowGroup>
            {kept.map(({ what, reference, until }, index) => (
              <ListRow
                key={index}
                {...LOOKS[what]}
                title={t(`erasure.kept.${what}`, { reference })}
                detail={until ? t('erasure.until', { date: date(until, 'long') }) : t('erasure.nameless')}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      {consents.length > 0 ? (
        <Section title={t('consent.title')}>
          <RowGroup>
            {consents.map(({ consent, given, source, at }, index) => (
              <ListRow
                key={index}
                title={`${t(`consent.${consent}`)} · ${t(given ? 'consent.given' : 'consent.withdrawn')}`}
                detail={`${moment(at)} · ${label('consentSource', source)}`}
              />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </>
  );
}
