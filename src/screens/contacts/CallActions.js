import { IconButton, QuickAction, useAction, useOverlay } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { Hindrance } from '../../lib/failures.js';
import LogCallSheet from './LogCallSheet.js';

function useLogCall(contact) {
  const show = useOverlay();
  return () => show((close) => <LogCallSheet contact={contact} onClose={close} />);
}

/** Dials, and leaves the sheet open for when the agent comes back. */
function useCall(contact) {
  const { links } = useDevice();
  const logCall = useLogCall(contact);
  return useAction(async () => {
    if (contact.doNotContact) throw new Hindrance('doNotContact.barred');
    await links.open(`tel:${contact.phone}`).then(logCall);
  })[0];
}

/** `contact` needs only its id, name, phone and `doNotContact`. */
export function CallButton({ contact }) {
  const { t } = useWords();
  return (
    <IconButton
      icon="call"
      tone={contact.doNotContact ? 'grey' : 'green'}
      label={t('calls.callName', { name: contact.name })}
      onPress={useCall(contact)}
    />
  );
}

export function CallAction({ contact }) {
  const { t } = useWords();
  return (
    <QuickAction
      icon="call-outline"
      tone="green"
      disabled={contact.doNotContact}
      title={t('calls.call')}
      onPress={useCall(contact)}
    />
  );
}

export function LogCallAction({ contact }) {
  const { t } = useWords();
  return <QuickAction icon="clipboard-outline" tone="teal" title={t('calls.log')} onPress={useLogCall(contact)} />;
}
