import { adviceFor, blockersOf, LETTING_BAN } from '@linteau/core/listing/ads.js';
import { Icon, ListRow, Notice, RowGroup, Section } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useTodayDate } from '../../queries/session.js';
import { useFixOf } from './useFixOf.js';

export default function Checklist({ property, listing, waivedClass }) {
  const { t, label, field: fieldName } = useWords();
  const fixOf = useFixOf(property);
  const blockers = blockersOf(listing, { today: useTodayDate(), waivedClass });
  const fields = [...blockers, ...adviceFor(listing)];
  if (fields.length === 0) return <Notice tone="green" text={t('publishing.complete')} />;

  const hints = { [LETTING_BAN]: 'publishing.banHint', feeScheduleUrl: 'publishing.requiredOfAgency' };
  return (
    <Section title={t('publishing.checklist')}>
      <RowGroup>
        {fields.map((field) => {
          const blocks = blockers.includes(field);
          return (
            <ListRow
              key={field}
              leading={
                <Icon name={blocks ? 'alert-circle' : 'ellipse-outline'} size={22} ink={blocks ? 'red' : 'outline'} />
              }
              title={field === LETTING_BAN ? label('adBlock', field) : fieldName(field)}
              detail={t(hints[field] ?? (blocks ? 'publishing.required' : 'publishing.advised'))}
              onPress={fixOf(field)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
