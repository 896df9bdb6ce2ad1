import { useState } from 'react';
import { isApproximate } from '@linteau/core/geo.js';
import { fold } from '@linteau/core/text.js';
import { Chip, ChipGroup, Stack } from '../components/index.js';
import { useWords } from '../i18n/useWords.js';
import { usePlaces } from '../queries/places.js';
import { useField } from './Field.js';
import { TextField } from './TextField.js';

const SUGGESTIONS_SHOWN = 4;
const HOUSE_NUMBER = /^\d{1,4}( ?(bis|ter|[a-c]))?(?=[\s,])/i;

/** Chips for the places that `typed` may mean. One that it already spells out is left out, unless `keepTyped`. */
export function PlaceSuggestions({ typed, keepTyped, onPick }) {
  const { places } = usePlaces(typed);
  const shown = places.filter(({ label }) => keepTyped || !fold(typed ?? '').includes(fold(label)));
  if (!typed || shown.length === 0) return null;
  return (
    <ChipGroup>
      {shown.slice(0, SUGGESTIONS_SHOWN).map((place) => (
        <Chip
          key={`${place.label} ${place.cityCode}`}
          role="button"
          icon="location-outline"
          label={place.label}
          onPress={() => onPick(place)}
        />
      ))}
    </ChipGroup>
  );
}

/** A town completes the street that was typed before it, and a street keeps the number. A house replaces the whole. */
function completeAddress(typed, place) {
  if (place.precision === 'street')
    return [HOUSE_NUMBER.exec(typed.trim())?.[0], place.label].filter(Boolean).join(' ');
  if (!isApproximate(place)) return place.label;
  const townWords = fold(place.label).split(' ');
  const isOfTown = (word) =>
    fold(word)
      .split(' ')
      .every((part) => townWords.some((known) => known.startsWith(part.replace(/^st(e?)$/, 'saint$1'))));
  const words = typed.trim().split(/\s+/);
  const street = typed.includes(',')
    ? typed.slice(0, typed.lastIndexOf(','))
    : words.slice(0, words.findLastIndex((word) => !isOfTown(word)) + 1).join(' ');
  return [street.trim(), place.label].filter(Boolean).join(', ');
}

/** An address, with suggestions from the server's gazetteer while it is being typed. */
export function AddressField({ onPlace, ...field }) {
  const { t } = useWords();
  const { value, onChange } = useField(field);
  const [settled, setSettled] = useState(value);

  function pick(place) {
    const address = completeAddress(value, place);
    setSettled(address);
    onChange(address);
    onPlace?.(place);
  }
  return (
    <Stack gap="xs">
      <TextField autoCorrect={false} placeholder={t('form.addressPlaceholder')} {...field} />
      <PlaceSuggestions typed={value === settled ? '' : value} onPick={pick} />
    </Stack>
  );
}
