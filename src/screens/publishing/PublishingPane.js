import { useNavigation } from '@react-navigation/native';
import { ADVERTISED_STATUSES, isAdvertised } from '@linteau/core/listing/ads.js';
import { publicListing } from '@linteau/core/listing/publicListing.js';
import { PRINT, VIEW_DAYS, WEBSITE } from '@linteau/core/listing/schemas.js';
import { isManager } from '@linteau/core/permissions.js';
import { Button, ListRow, Loaded, Notice, RowGroup, Section, useAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useListingState } from '../../queries/publishing.js';
import { useMe } from '../../queries/session.js';
import Checklist from './Checklist.js';
import { PORTALS_LOOK, PRINT_LOOK, WEBSITE_LOOK } from './looks.js';
import TargetRow from './TargetRow.js';

function Targets({ property, publications, accounts }) {
  const { t, label } = useWords();
  const { member } = useMe();
  const navigation = useNavigation();
  const targets = [
    { key: WEBSITE, name: label('ownTarget', WEBSITE), look: WEBSITE_LOOK },
    ...accounts.map((account) => ({ key: account.id, name: account.name, look: PORTALS_LOOK, account })),
    { key: PRINT, name: label('ownTarget', PRINT), look: PRINT_LOOK },
  ];
  const publicationOn = ({ key }) =>
    publications.find(({ portalAccountId, target }) => (portalAccountId ?? target) === key);
  return (
    <Section
      title={t('publishing.targets')}
      action={
        isManager(member) ? (
          <Button small kind="plain" title={t('portals.title')} onPress={() => navigation.navigate('Portals')} />
        ) : null
      }
    >
      <RowGroup>
        {targets.map((target) => (
          <TargetRow key={target.key} property={property} target={target} publication={publicationOn(target)} />
        ))}
      </RowGroup>
    </Section>
  );
}

function AdLinks({ property, pageUrl, views }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [open] = useAction(useDevice().links.open);
  if (views === null) return null;
  return (
    <RowGroup>
      {pageUrl ? (
        <ListRow
          icon="open-outline"
          tone="teal"
          title={t('publishing.page')}
          detail={t('publishing.views', { count: views, days: VIEW_DAYS })}
          onPress={() => open(pageUrl)}
        />
      ) : null}
      <ListRow
        icon="albums-outline"
        title={t('publishing.versions')}
        detail={t('publishing.versionsHint')}
        onPress={() => navigation.navigate('AdVersions', { propertyId: property.id })}
      />
    </RowGroup>
  );
}

export default function PublishingPane({ property }) {
  const { t } = useWords();
  const { agency } = useMe();
  const state = useListingState(property);
  const listing = publicListing({ property, mandate: property.mandate, agency });
  const isOver = ['sold', 'withdrawn'].includes(property.status);
  const idleReason = ADVERTISED_STATUSES.includes(property.status) ? 'noMandate' : 'draft';

  return (
    <>
      {isAdvertised(listing) ? null : <Notice text={t(`publishing.idle.${isOver ? 'over' : idleReason}`)} />}
      {state.data?.unreleased ? <Notice tone="orange" text={t('imports.adHeld')} /> : null}
      {isOver ? null : <Checklist property={property} listing={listing} waivedClass={state.data?.waivedClass} />}
      {property.reference ? (
        <Loaded part query={state}>
          {({ publications, accounts, ...links }) => (
            <>
              <Targets property={property} publications={publications} accounts={accounts} />
              <AdLinks property={property} {...links} />
            </>
          )}
        </Loaded>
      ) : null}
    </>
  );
}
