import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

const TABS = { contacts: 'Contacts', properties: 'Properties' };

/** Where a finished import leads: to its records and, after the contacts, to the stock. */
export default function WaysOn({ kind }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <>
      {kind === 'contacts' ? (
        <Button
          title={t('imports.thenProperties')}
          onPress={() => navigation.replace('NewImport', { kind: 'properties' })}
        />
      ) : null}
      <Button
        kind="outline"
        title={t(`imports.see.${kind}`)}
        onPress={() => navigation.popTo('Tabs', { screen: TABS[kind] })}
      />
    </>
  );
}
