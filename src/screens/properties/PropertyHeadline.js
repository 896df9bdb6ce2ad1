import { FactChips, Stack, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useKeyFacts } from './useKeyFacts.js';

/** The title, price and key facts that open a property's card, be it ours or shared with us. */
export default function PropertyHeadline({ property }) {
  const { titleOf, priceOf } = useWords();
  return (
    <>
      <Stack gap="hair">
        <Text as="name" role="heading" aria-level={2}>
          {titleOf(property)}
        </Text>
        <Text as="headline" ink="brand">
          {priceOf(property)}
        </Text>
      </Stack>
      <FactChips facts={useKeyFacts(property)} />
    </>
  );
}
