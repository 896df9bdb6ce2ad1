import { useNavigation } from '@react-navigation/native';
import { Button, Notice } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useLikelyDuplicates } from '../../queries/contacts.js';

/** Names the contacts who already have the name, phone or e-mail being typed. It never blocks the save. */
export default function DuplicateWarning({ typed, contact, onUseExisting }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const changed = Object.entries(typed).filter(([name, value]) => value && value !== contact?.[name]);
  const others = useLikelyDuplicates(Object.fromEntries(changed)).filter(({ id }) => id !== contact?.id);
  if (others.length === 0) return null;

  return (
    <Notice tone="orange" text={t('contacts.duplicate', { count: others.length })}>
      {others.map((other) => (
        <Button
          key={other.id}
          small
          kind="outline"
          tone="orange"
          title={t(onUseExisting ? 'contacts.useExisting' : 'contacts.openExisting', { name: other.name })}
          onPress={() => (onUseExisting ? onUseExisting(other) : navigation.push('Contact', { id: other.id }))}
        />
      ))}
    </Notice>
  );
}
