import { useValueText } from '../i18n/useValueText.js';
import { useWords } from '../i18n/useWords.js';
import { Text } from './Text.js';

/** A line for each `[field, {from, to}]` of a resource, for a TimelineEntry. */
export function ChangeList({ resource, changes }) {
  const { field: fieldName } = useWords();
  const valueText = useValueText(resource);
  const brief = (field, value) => valueText(field, value).replace(/^([^]{80})[^]+/u, '$1…');
  return changes.map(([field, { from, to }]) => (
    <Text key={field} as="detail">
      {`${fieldName(field)} · ${from === null ? '' : `${brief(field, from)} → `}`}
      <Text as="control" ink="blue">
        {brief(field, to)}
      </Text>
    </Text>
  ));
}
