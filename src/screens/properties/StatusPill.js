import { statusLabel } from '@linteau/core/format.js';
import { Pill } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

export const STATUS_LOOKS = {
  draft: { tone: 'grey', icon: 'create-outline' },
  available: { tone: 'green', icon: 'checkmark-circle-outline' },
  underOffer: { tone: 'orange', icon: 'hourglass-outline' },
  sold: { tone: 'purple', icon: 'key-outline' },
  withdrawn: { tone: 'red', icon: 'remove-circle-outline' },
};

export default function StatusPill({ property, onCover }) {
  const { language } = useWords();
  const { tone } = STATUS_LOOKS[property.status];
  // A cover with no photo is itself grey.
  return <Pill tone={onCover && tone === 'grey' ? 'white' : tone} text={statusLabel(property, language)} />;
}
