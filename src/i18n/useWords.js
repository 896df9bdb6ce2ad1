import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { localDate, localTime } from '@linteau/core/dates.js';
import {
  formatDate,
  formatMoney,
  formatPercent,
  formatPrice,
  formatRooms,
  formatSurface,
  propertyTitle,
} from '@linteau/core/format.js';
import { fieldName, formatNumber, label } from '@linteau/core/language.js';
import { useMe } from '../queries/session.js';

/** Texts and formats in the user's language. Instants are shown in the agency's time zone. */
export function useWords() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const timeZone = useMe()?.agency?.timeZone;

  return useMemo(() => {
    const day = (instant, style) => formatDate(localDate(instant, timeZone), language, style);
    return {
      t,
      language,
      label: (group, value) => label(group, value, language),
      /** `{value, label}` for each value of a group, as choice controls take them. */
      options: (group, values) => values.map((value) => ({ value, label: label(group, value, language) })),
      field: (name) => fieldName(name, language),
      number: (value) => formatNumber(value, language),
      money: (euros) => formatMoney(euros, language),
      percent: (value) => formatPercent(value, language),
      surface: (m2) => formatSurface(m2, language),
      rooms: (count) => formatRooms(count, language),
      priceOf: (property) => formatPrice(property, language),
      titleOf: (property) => propertyTitle(property, language),
      date: (date, style) => formatDate(date, language, style),
      day,
      time: (instant) => localTime(instant, timeZone),
      moment: (instant) => `${day(instant)}, ${localTime(instant, timeZone)}`,
    };
  }, [t, language, timeZone]);
}
