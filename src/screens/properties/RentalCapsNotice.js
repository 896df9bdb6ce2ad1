import { LAW } from '@linteau/core/law.js';
import { exceededCaps } from '@linteau/core/listing/rentalCaps.js';
import { propertyInput } from '@linteau/core/properties/schemas.js';
import { Notice } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

export default function RentalCapsNotice({ form }) {
  const { t, money } = useWords();
  const { data: property } = propertyInput.safeParse(form.watch());
  const warnings = Object.entries(property ? exceededCaps(property) : {}).map(([name, cap]) =>
    t(`details.overCap.${name}`, { cap: money(cap), year: LAW.tenantFeeCaps.year }),
  );
  return warnings.length > 0 ? <Notice tone="orange" text={warnings.join('\n')} /> : null;
}
