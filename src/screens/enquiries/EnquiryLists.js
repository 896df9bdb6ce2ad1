import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ENQUIRY_STATES } from '@linteau/core/enquiries/enquiries.js';
import { AddButton, Button, Chip, ChipStrip, InlineList, RecordList, Screen, Section } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useEnquiries, useTodaysEnquiries } from '../../queries/enquiries.js';
import EnquiryCard from './EnquiryCard.js';

export const ENQUIRY_LOOK = { icon: 'chatbox-ellipses-outline', tone: 'orange' };
const SHOWN_TODAY = 3;

const renderRow = (enquiry) => <EnquiryCard key={enquiry.id} enquiry={enquiry} />;

function useEmptyState(defaults) {
  const { t } = useWords();
  const navigation = useNavigation();
  const action = { title: t('enquiries.new'), onPress: () => navigation.navigate('EnquiryForm', { defaults }) };
  return { ...ENQUIRY_LOOK, title: t('enquiries.empty'), hint: t('enquiries.emptyHint'), action };
}

export function TodaysEnquiries({ today }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const enquiries = useTodaysEnquiries(today);
  if (enquiries.length === 0) return null;
  const seeAll = (
    <Button
      small
      kind="plain"
      title={t('enquiries.seeCount', { number: today.enquiryCount })}
      onPress={() => navigation.navigate('Enquiries', { mine: true })}
    />
  );
  return (
    <Section title={t('enquiries.toAnswer')} action={today.enquiryCount > SHOWN_TODAY ? seeAll : null}>
      {enquiries.slice(0, SHOWN_TODAY).map(renderRow)}
    </Section>
  );
}

export function EnquiriesPane({ property, contact }) {
  const of = property ? { propertyId: property.id } : { contactId: contact.id };
  return <InlineList keepsAction query={useEnquiries(of)} empty={useEmptyState(of)} renderRow={renderRow} />;
}

export function EnquiriesScreen({ route }) {
  const { t } = useWords();
  const [state, setState] = useState('new');
  const [mine, setMine] = useState(route.params?.mine);
  const empty = useEmptyState();

  return (
    <Screen
      title={t('enquiries.title')}
      actions={<AddButton label={empty.action.title} onPress={empty.action.onPress} />}
      tabs={{
        options: ENQUIRY_STATES.map((value) => ({ value, label: t(`enquiries.states.${value}`) })),
        value: state,
        onChange: setState,
      }}
      tools={
        <ChipStrip>
          <Chip
            role="checkbox"
            icon="person-outline"
            label={t('enquiries.mine')}
            on={Boolean(mine)}
            onPress={() => setMine(!mine || undefined)}
          />
        </ChipStrip>
      }
    >
      <RecordList
        query={useEnquiries({ state, mine })}
        filtered={state !== 'new'}
        empty={empty}
        renderRow={renderRow}
      />
    </Screen>
  );
}
