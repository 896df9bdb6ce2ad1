import { Notice, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

/** What the agency must get from a portal, and what it should check first. */
export function PortalAdvice({ portal, format, forGrouping }) {
  const { t } = useWords();
  const isDomestic = portal && portal.country !== 'FR' && !portal.listsAbroad;
  const cautions = [portal?.note && t(`portals.notes.${portal.note}`), isDomestic && t('portals.mayBeDomestic')].filter(
    Boolean,
  );
  return (
    <>
      <Notice
        text={[
          portal?.via && t('portals.askGateway', portal),
          t(forGrouping ? 'portals.askGrouping' : `portals.asks.${format.asks}`),
        ]
          .filter(Boolean)
          .join(' ')}
      />
      {cautions.length > 0 ? <Notice tone="orange" icon="alert-circle-outline" text={cautions.join(' ')} /> : null}
    </>
  );
}

export function PortalEvidence({ portal: { evidence, year }, format }) {
  const { t } = useWords();
  const source = t('portals.source', { kind: t(`portals.evidence.${evidence}`), year: year ?? t('portals.undated') });
  return <Text as="caption">{format.secondHand ? `${source} ${t('portals.secondHand')}` : source}</Text>;
}
